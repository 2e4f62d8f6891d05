import { act, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { profileFailed, sessionEnded } from '../../store/session.slice';
import { LoadingProfileScreen } from './LoadingProfileScreen';

test('a refused profile read advises signing in again', async () => {
  const { store } = renderWithProviders(<LoadingProfileScreen />);

  act(() => {
    store.dispatch(sessionEnded());
    store.dispatch(profileFailed({ code: 'permission_denied' }));
  });

  expect(
    await screen.findByText(/Signing in again should fix it/),
  ).toBeOnTheScreen();
});
