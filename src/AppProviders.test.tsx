import { act } from '@testing-library/react-native';
import { View } from 'react-native';
import { renderWithProviders } from '../test/support/renderWithProviders';
import { preferencesChanged } from './store/preferences.slice';

test('passes the chosen theme to the system', () => {
  const { device, store } = renderWithProviders(<View />);

  act(() => {
    store.dispatch(preferencesChanged({ theme: 'dark' }));
  });

  expect(device.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});
