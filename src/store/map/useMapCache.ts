import { SECOND_MS } from '@kapsel/domain/common';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useAccountStorage } from '../../libs/hooks/useAccountStorage';
import { useAppDispatch } from '../hooks';
import type { RootState } from '../store.types';
import { restoreMapCache, saveMapCache } from './mapCache.thunks';

const SAVE_DELAY_MS = 2 * SECOND_MS;

/** Restores the map from account storage, and saves it at most once per `SAVE_DELAY_MS`. */
export function useMapCache(): void {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const storage = useAccountStorage();

  useEffect(() => {
    dispatch(restoreMapCache(storage));
  }, [dispatch, storage]);

  useEffect(() => {
    let savedState = store.getState().map;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function saveCache() {
      timer = undefined;
      savedState = store.getState().map;
      dispatch(saveMapCache(storage));
    }

    const unsubscribe = store.subscribe(() => {
      if (timer === undefined && store.getState().map !== savedState) {
        timer = setTimeout(saveCache, SAVE_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, dispatch, storage]);
}
