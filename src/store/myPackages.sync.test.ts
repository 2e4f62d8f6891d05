import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@kapsel/domain/common';
import { act, renderHook } from '@testing-library/react-native';
import {
  buildPackageDetails,
  buildPackageListing,
} from '../../test/factories/buildPackage';
import { createProviders } from '../../test/support/renderWithProviders';
import { callFunction } from '../services/callable.service';
import {
  getPackageDetails,
  subscribeToPostedListings,
  subscribeToReservations,
} from '../services/packages.service';
import { useMyPackages } from './myPackages.hooks';
import { PAGE_SIZE } from './myPackages.slice';
import { useMyPackagesSync } from './myPackages.sync';
import { packagesApi } from './packages.api';

jest.mock('../services/callable.service');
jest.mock('../services/packages.service');

const NOTE = 'behind the green gate';

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(getPackageDetails)
    .mockReset()
    .mockResolvedValue(buildPackageDetails());
});
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function startSync(role: 'giver' | 'collector', options = {}) {
  const providers = createProviders(options);
  const hook = renderHook(
    () => {
      useMyPackagesSync();
      return useMyPackages(role);
    },
    { wrapper: providers.wrapper },
  );
  await advanceTime();
  return { ...providers, ...hook };
}

async function emitSnapshot(subscribe: unknown, documents: unknown[]) {
  const observer = (subscribe as jest.Mock).mock.lastCall.at(-1);
  act(() => observer.onData(documents));
  await advanceTime(SECOND_MS);
}

async function startWithReservation() {
  const reservedUntil = Date.now() + HOUR_MS;
  const listing = buildPackageListing({ status: 'reserved', reservedUntil });
  jest
    .mocked(getPackageDetails)
    .mockResolvedValue(buildPackageDetails({ note: NOTE, reservedUntil }));
  const sync = await startSync('collector');
  await emitSnapshot(subscribeToReservations, [{ listing, returnLogId: null }]);
  const getRetainedText = () =>
    JSON.stringify([sync.store.getState(), [...sync.device.storage.items]]);
  expect(getRetainedText()).toContain(NOTE);
  return { ...sync, listing, getRetainedText };
}

test('private data leaves memory and storage at reservedUntil', async () => {
  const { getRetainedText } = await startWithReservation();

  await advanceTime(HOUR_MS);

  expect(getRetainedText()).not.toContain(NOTE);
});

test('private data that expired while the app was closed is not restored', async () => {
  const { device, profile, unmount } = await startWithReservation();
  unmount();
  jest.setSystemTime(Date.now() + HOUR_MS);

  const { result } = await startSync('collector', { device, profile });

  expect(result.current.packages).toMatchObject([{ details: null }]);
  expect(JSON.stringify([...device.storage.items])).not.toContain(NOTE);
});

describe("the deletion of the giver's account after the pickup", () => {
  async function startWithDeletedGiver() {
    const sync = await startWithReservation();
    const listing = {
      ...sync.listing,
      status: 'picked_up',
      pickedUpAt: Date.now(),
      giverId: null,
      updatedAt: sync.listing.updatedAt + 1,
    };
    await emitSnapshot(subscribeToReservations, [
      { listing, returnLogId: null },
    ]);
    return sync;
  }

  test('removes the private data from memory and storage', async () => {
    const { getRetainedText } = await startWithDeletedGiver();

    expect(getRetainedText()).not.toContain(NOTE);
  });

  test('causes no further read of the details', async () => {
    await startWithDeletedGiver();

    await advanceTime(MINUTE_MS);

    expect(getPackageDetails).toHaveBeenCalledTimes(1);
  });
});

test('details are read once for each version of a listing', async () => {
  const { listing } = await startWithReservation();

  for (const updatedAt of [listing.updatedAt, listing.updatedAt + 1]) {
    await emitSnapshot(subscribeToReservations, [
      { listing: { ...listing, updatedAt }, returnLogId: null },
    ]);
  }

  expect(getPackageDetails).toHaveBeenCalledTimes(2);
});

test('a failed read of the details is repeated', async () => {
  jest.mocked(getPackageDetails).mockRejectedValueOnce({ code: 'unavailable' });
  const { result } = await startSync('giver');
  await emitSnapshot(subscribeToPostedListings, [buildPackageListing()]);
  expect(result.current.packages).toMatchObject([{ details: null }]);

  await advanceTime(MINUTE_MS);
  await advanceTime(SECOND_MS);

  expect(result.current.packages?.[0].details).not.toBeNull();
});

describe('a callable reply', () => {
  async function receiveReply(store, endpoint, listing) {
    jest.mocked(callFunction).mockResolvedValue({ listing, details: null });
    await act(() =>
      store.dispatch(endpoint.initiate({ packageId: listing.id })),
    );
    await advanceTime(SECOND_MS);
  }

  test('changes the list before the listener does', async () => {
    const { store, result, listing } = await startWithReservation();

    await receiveReply(store, packagesApi.endpoints.cancelReservation, listing);

    expect(result.current.packages).toEqual([]);
  });

  test('does not replace a newer snapshot', async () => {
    const { store, result, listing } = await startWithReservation();
    const olderListing = {
      ...listing,
      estValue: 1,
      updatedAt: listing.updatedAt - 1,
    };

    await receiveReply(
      store,
      packagesApi.endpoints.reservePackage,
      olderListing,
    );

    expect(result.current.packages).toMatchObject([{ listing }]);
  });
});

function emitFullPage(ageMs: number) {
  const createdAt = Date.now() - ageMs;
  return emitSnapshot(
    subscribeToPostedListings,
    Array.from({ length: PAGE_SIZE }, () => buildPackageListing({ createdAt })),
  );
}

test.each([
  [2, 2 * PAGE_SIZE],
  [8, PAGE_SIZE],
])(
  'a full page that ends %i days ago sets the limit to %i',
  async (ageDays, expectedLimit) => {
    await startSync('giver');

    await emitFullPage(ageDays * DAY_MS);

    expect(jest.mocked(subscribeToPostedListings).mock.lastCall?.[2]).toBe(
      expectedLimit,
    );
  },
);

test('repeated requests for the next page widen the query once', async () => {
  const { result } = await startSync('giver');
  await emitFullPage(8 * DAY_MS);

  act(() => result.current.loadMore());
  act(() => result.current.loadMore());

  expect(jest.mocked(subscribeToPostedListings).mock.lastCall?.[2]).toBe(
    2 * PAGE_SIZE,
  );
});
