import { useCallback } from 'react';
import { useIsOnline } from '../libs/hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectListQuery, selectMyPackages } from './myPackages.selectors';
import { listRetried, nextPageRequested } from './myPackages.slice';
import type { PackageRole } from './myPackages.types';

const OFFLINE_FAILURE = { code: 'offline' } as const;

/** The packages that the user posted (`giver`) or reserved (`collector`). */
export function useMyPackages(role: PackageRole) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const packages = useAppSelector(state => selectMyPackages(state, role));
  const { failure, hasMore } = useAppSelector(state =>
    selectListQuery(state, role),
  );

  const retry = useCallback(() => {
    dispatch(listRetried(role));
  }, [dispatch, role]);
  const loadMore = useCallback(() => {
    dispatch(nextPageRequested(role));
  }, [dispatch, role]);

  return {
    packages,
    error: failure ?? (packages || isOnline ? undefined : OFFLINE_FAILURE),
    hasMore,
    retry,
    loadMore,
  };
}
