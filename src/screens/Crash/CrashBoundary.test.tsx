import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { AppText } from '../../components/AppText';
import { CrashBoundary } from './CrashBoundary';

const RENDER_ERROR = new Error('Rendering failed.');

function renderCrash() {
  const Content = jest.fn(() => {
    throw RENDER_ERROR;
  });
  const { device } = renderWithProviders(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
  return { device, Content };
}

// React logs every error that a boundary catches.
let consoleSpy;
beforeEach(() => {
  consoleSpy = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => consoleSpy.mockRestore());

test('reports a rendering error', () => {
  const { device } = renderCrash();

  expect(device.crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('hides the splash screen, which would cover a crash at start-up', () => {
  const { device } = renderCrash();

  expect(device.splashScreen.hide).toHaveBeenCalled();
});

test('renders the content again on a retry', () => {
  const { Content } = renderCrash();
  Content.mockImplementation(() => <AppText>Recovered</AppText>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
