import type { Failure } from '@kapsel/domain/common';
import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useAccountStorage } from '../libs/hooks/useAccountStorage';
import { useIsForeground } from '../libs/hooks/useIsForeground';
import { useIsOnline } from '../libs/hooks/useIsOnline';
import { useNow } from '../libs/hooks/useNow';
import { useProfile } from '../libs/hooks/useProfile';
import { useBackend } from '../services/BackendContext';
import {
  subscribeToPostedListings,
  subscribeToReservations,
} from '../services/packages.service';
import { useAppDispatch, useAppSelector } from './hooks';
import {
  getDetailsRequest,
  selectListQuery,
  selectMyPackagesState,
  selectPackageList,
} from './myPackages.selectors';
import {
  accessDeadlinePassed,
  entriesReceived,
  listFailed,
  listsRestored,
} from './myPackages.slice';
import {
  type PackageEntry,
  packageListsSchema,
  type PackageRole,
} from './myPackages.types';
import { packagesApi } from './packages.api';

const listsEntry = { key: 'myPackages', schema: packageListsSchema };

function useListCache() {
  const dispatch = useAppDispatch();
  const storage = useAccountStorage();
  const { crashReporter } = useDevice();
  const { isRestored, lists } = useAppSelector(selectMyPackagesState);

  useEffect(() => {
    let isMounted = true;
    storage.read(listsEntry).then(storedLists => {
      if (isMounted) {
        dispatch(listsRestored({ lists: storedLists, now: Date.now() }));
      }
    });
    return () => {
      isMounted = false;
    };
  }, [storage, dispatch]);

  useEffect(() => {
    if (isRestored) {
      storage.write(listsEntry, lists).catch(crashReporter.reportError);
    }
  }, [isRestored, lists, storage, crashReporter]);
}

function useListListener(role: PackageRole) {
  const dispatch = useAppDispatch();
  const backend = useBackend();
  const { id: userId } = useProfile();
  const { limit, retryCount } = useAppSelector(state =>
    selectListQuery(state, role),
  );

  useEffect(() => {
    const onData = (entries: PackageEntry[]) =>
      dispatch(entriesReceived({ role, entries, now: Date.now() }));
    const onFailure = (failure: Failure) =>
      dispatch(listFailed({ role, failure }));

    if (role === 'collector') {
      return subscribeToReservations(backend, userId, limit, {
        onData,
        onFailure,
      });
    }
    return subscribeToPostedListings(backend, userId, limit, {
      onData: listings =>
        onData(listings.map(listing => ({ listing, returnLogId: null }))),
      onFailure,
    });
  }, [backend, userId, role, limit, retryCount, dispatch]);
}

/** Reads missing details. A failed read is repeated at the next tick of `now`. */
function useDetailsLoader(role: PackageRole) {
  const now = useNow();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { isRestored } = useAppSelector(selectMyPackagesState);
  const list = useAppSelector(state => selectPackageList(state, role));

  useEffect(() => {
    if (!isOnline || !isRestored) {
      return;
    }
    for (const { listing } of list.entries) {
      const request = getDetailsRequest(list, role, listing, now);
      if (request) {
        dispatch(
          packagesApi.endpoints.getPackageDetails.initiate(request, {
            subscribe: false,
          }),
        );
      }
    }
  }, [list, role, now, isOnline, isRestored, dispatch]);
}

/** Timers pause in the background, so the timeout restarts on foreground. */
function useAccessDeadline() {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const { detailsById } = useAppSelector(state =>
    selectPackageList(state, 'collector'),
  );
  const deadline = Math.min(
    ...Object.values(detailsById).map(({ details }) => details.reservedUntil),
  );

  useEffect(() => {
    if (deadline === Infinity) {
      return;
    }
    const timer = setTimeout(
      () => dispatch(accessDeadlinePassed(deadline)),
      Math.max(deadline - Date.now(), 0),
    );
    return () => clearTimeout(timer);
  }, [deadline, isForeground, dispatch]);
}

/** Keeps the myPackages slice and its offline copy current. Mount it once. */
export function useMyPackagesSync(): void {
  useListCache();
  useListListener('giver');
  useListListener('collector');
  useDetailsLoader('giver');
  useDetailsLoader('collector');
  useAccessDeadline();
}
