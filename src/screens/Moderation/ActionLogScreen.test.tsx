import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { callFunction } from '../../services/callable.service';
import { ActionLogScreen } from './ActionLogScreen';

jest.mock('../../services/callable.service');

const CURSOR = { sortValue: 1, id: 'first' };

function buildPage(label, nextCursor) {
  const action = {
    id: label,
    kind: 'machine_edited',
    label,
    reason: null,
    moderator: null,
    subject: null,
    createdAt: 1,
  };
  return { items: [action], nextCursor };
}

function renderLog() {
  renderWithProviders(<ActionLogScreen />, { language: 'en' });
}

afterEach(() => jest.mocked(callFunction).mockReset());

test('the next page is appended', async () => {
  jest
    .mocked(callFunction)
    .mockImplementation(async (_backend, _contract, { input }) =>
      input.cursor?.id === CURSOR.id
        ? buildPage('Older', null)
        : buildPage('Newer', CURSOR),
    );
  renderLog();

  expect(await screen.findByText(/Older/)).toBeOnTheScreen();
  expect(screen.getByText(/Newer/)).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  jest
    .mocked(callFunction)
    .mockRejectedValueOnce(new Error('Unreachable'))
    .mockResolvedValue(buildPage('Newer', null));
  renderLog();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(/Newer/)).toBeOnTheScreen();
});
