import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { NoPackages } from './NoPackages';

test.each(['giver', 'collector'] as const)(
  'the empty %s list offers Post and Browse',
  role => {
    renderWithProviders(<NoPackages role={role} />);

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Browse' })).toBeEnabled();
  },
);
