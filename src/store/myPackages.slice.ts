import type { Failure } from '@kapsel/domain/common';
import {
  MAX_AVAILABILITY_MS,
  type PackageReply,
  RESERVATION_DURATION_MS,
} from '@kapsel/domain/packages';
import {
  createSlice,
  isAnyOf,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import {
  PACKAGE_ROLES,
  type PackageEntry,
  type PackageList,
  type PackageLists,
  type PackageRole,
} from './myPackages.types';
import { packagesApi } from './packages.api';
import { rootReducer } from './rootReducer';

export const PAGE_SIZE = 30;
/** The security rules refuse a larger query. */
const MAX_QUERY_LIMIT = 1000;
/** A package posted or reserved this recently may still be in progress. */
const ACTIVE_WINDOW_MS = MAX_AVAILABILITY_MS + RESERVATION_DURATION_MS;

interface ListQuery {
  limit: number;
  hasMore: boolean;
  failure: Failure | null;
  retryCount: number;
}

interface MyPackagesState {
  isRestored: boolean;
  lists: PackageLists;
  queries: Record<PackageRole, ListQuery>;
}

const EMPTY_LIST: PackageList = {
  isLoaded: false,
  entries: [],
  detailsById: {},
};
const FIRST_PAGE: ListQuery = {
  limit: PAGE_SIZE,
  hasMore: false,
  failure: null,
  retryCount: 0,
};

const initialState: MyPackagesState = {
  isRestored: false,
  lists: { giver: EMPTY_LIST, collector: EMPTY_LIST },
  queries: { giver: FIRST_PAGE, collector: FIRST_PAGE },
};

export function findEntry({ entries }: PackageList, packageId: string) {
  return entries.find(({ listing }) => listing.id === packageId);
}

function applyReply(list: PackageList, { listing, details }: PackageReply) {
  const entry = findEntry(list, listing.id);
  if (entry && entry.listing.updatedAt > listing.updatedAt) {
    return;
  }
  if (entry) {
    entry.listing = listing;
  } else {
    list.entries.unshift({ listing, returnLogId: null });
  }
  if (details) {
    const listingUpdatedAt = listing.updatedAt;
    list.detailsById[listing.id] = { details, listingUpdatedAt };
  }
}

function isHeldByCollector(entry: PackageEntry | undefined): boolean {
  const { status, giverId } = entry?.listing ?? {};
  return giverId !== null && (status === 'reserved' || status === 'picked_up');
}

/** Whether the page after `entries` may contain a package in progress. */
function endsInActiveWindow(entries: PackageEntry[], now: number): boolean {
  const listing = entries.at(-1)?.listing;
  return (
    listing !== undefined &&
    now - (listing.reservedAt ?? listing.createdAt) < ACTIVE_WINDOW_MS
  );
}

function addPage(query: ListQuery) {
  query.limit = Math.min(query.limit + PAGE_SIZE, MAX_QUERY_LIMIT);
}

/** Drops the private data of each reservation that has ended by `now`. */
function dropEndedDetails(list: PackageList, now: number) {
  for (const [packageId, { details }] of Object.entries(list.detailsById)) {
    const isHeld = isHeldByCollector(findEntry(list, packageId));
    if (!isHeld || now >= details.reservedUntil) {
      delete list.detailsById[packageId];
    }
  }
}

const { endpoints } = packagesApi;

const isGiverReply = isAnyOf(
  endpoints.postPackage.matchFulfilled,
  endpoints.editPackage.matchFulfilled,
  endpoints.cancelPackage.matchFulfilled,
  endpoints.confirmHandover.matchFulfilled,
  endpoints.confirmPackagePresent.matchFulfilled,
  endpoints.correctPackageCounts.matchFulfilled,
);
const isCollectorReply = isAnyOf(
  endpoints.reservePackage.matchFulfilled,
  endpoints.markPickedUp.matchFulfilled,
);
const isReleaseReply = isAnyOf(
  endpoints.cancelReservation.matchFulfilled,
  endpoints.reportPackageMissing.matchFulfilled,
);

type RoleAction<Payload> = PayloadAction<{ role: PackageRole } & Payload>;

const slice = createSlice({
  name: 'myPackages',
  initialState,
  reducers: {
    listsRestored(
      state,
      { payload }: PayloadAction<{ lists: PackageLists | null; now: number }>,
    ) {
      state.isRestored = true;
      for (const role of PACKAGE_ROLES) {
        if (payload.lists && !state.lists[role].isLoaded) {
          const list = payload.lists[role];
          state.lists[role] = { ...list, detailsById: { ...list.detailsById } };
        }
      }
      dropEndedDetails(state.lists.collector, payload.now);
    },
    entriesReceived(
      { lists, queries },
      { payload }: RoleAction<{ entries: PackageEntry[]; now: number }>,
    ) {
      const { role, entries, now } = payload;
      const query = queries[role];
      lists[role].entries = entries;
      lists[role].isLoaded = true;
      query.hasMore =
        entries.length === query.limit && query.limit < MAX_QUERY_LIMIT;
      if (query.hasMore && endsInActiveWindow(entries, now)) {
        addPage(query);
      }
      dropEndedDetails(lists.collector, now);
    },
    listFailed(state, { payload }: RoleAction<{ failure: Failure }>) {
      state.queries[payload.role].failure = payload.failure;
    },
    listRetried(state, { payload: role }: PayloadAction<PackageRole>) {
      state.queries[role].failure = null;
      state.queries[role].retryCount += 1;
    },
    nextPageRequested(state, { payload: role }: PayloadAction<PackageRole>) {
      const query = state.queries[role];
      if (query.hasMore && state.lists[role].entries.length >= query.limit) {
        addPage(query);
      }
    },
    accessDeadlinePassed(state, { payload: now }: PayloadAction<number>) {
      dropEndedDetails(state.lists.collector, now);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isGiverReply, ({ lists }, { payload }) =>
        applyReply(lists.giver, payload),
      )
      .addMatcher(isCollectorReply, ({ lists }, { payload }) =>
        applyReply(lists.collector, payload),
      )
      .addMatcher(isReleaseReply, ({ lists: { collector } }, { payload }) => {
        const { id } = payload.listing;
        collector.entries = collector.entries.filter(
          ({ listing }) => listing.id !== id,
        );
        delete collector.detailsById[id];
      })
      .addMatcher(
        endpoints.getPackageDetails.matchFulfilled,
        ({ lists }, { payload: details, meta }) => {
          const { role, packageId, listingUpdatedAt } = meta.arg.originalArgs;
          lists[role].detailsById[packageId] = { details, listingUpdatedAt };
          dropEndedDetails(lists.collector, meta.fulfilledTimeStamp);
        },
      ),
});

declare module './rootReducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const myPackagesSlice = slice.injectInto(rootReducer);

export const {
  accessDeadlinePassed,
  entriesReceived,
  listFailed,
  listRetried,
  listsRestored,
  nextPageRequested,
} = myPackagesSlice.actions;
