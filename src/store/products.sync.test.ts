import { act, renderHook } from '@testing-library/react-native';
import { createProviders } from '../../test/support/renderWithProviders';
import { syncProducts } from '../services/products/syncProducts';
import { SYNC_DELAY_MS, useProductSync } from './products.sync';

jest.mock('../services/products/syncProducts', () => ({
  syncProducts: jest.fn(),
}));

function renderSync() {
  const { wrapper, device } = createProviders();
  renderHook(useProductSync, { wrapper });
  return device;
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function reconnectDevice(device) {
  await act(async () => device.network.setOnline(false));
  await act(async () => device.network.setOnline(true));
  await advanceTime(SYNC_DELAY_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(syncProducts).mockReset();
});
afterEach(() => jest.useRealTimers());

test('starts only after the start-up delay', async () => {
  renderSync();

  await advanceTime(SYNC_DELAY_MS - 1);
  expect(syncProducts).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(syncProducts).toHaveBeenCalledTimes(1);
});

test('does not repeat a recent sync after a reconnection', async () => {
  const device = renderSync();
  await advanceTime(SYNC_DELAY_MS);

  await reconnectDevice(device);

  expect(syncProducts).toHaveBeenCalledTimes(1);
});

test('repeats a sync that lost the network, without a crash report', async () => {
  jest.mocked(syncProducts).mockRejectedValueOnce({ code: 'unavailable' });
  const device = renderSync();
  await advanceTime(SYNC_DELAY_MS);

  await reconnectDevice(device);

  expect(syncProducts).toHaveBeenCalledTimes(2);
  expect(device.crashReporter.reportError).not.toHaveBeenCalled();
});
