import { MINUTE_MS, SECOND_MS } from '@kapsel/domain/common';
import { useEffect, useRef } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useIsForeground } from '../libs/hooks/useIsForeground';
import { useIsOnline } from '../libs/hooks/useIsOnline';
import { useBackend } from '../services/BackendContext';
import { toFailure } from '../services/failure.service';
import { syncProducts } from '../services/products/syncProducts';

export const SYNC_DELAY_MS = 5 * SECOND_MS;
const MIN_SYNC_INTERVAL_MS = 30 * MINUTE_MS;

/**
 * Syncs the registry shortly after start-up, a reconnection or a return to the
 * foreground. Metro inlines imports at their use, so the sync's modules are
 * evaluated only when the timer fires. Mount it once.
 */
export function useProductSync(): void {
  const backend = useBackend();
  const { storage, crashReporter } = useDevice();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const syncedAt = useRef(0);

  useEffect(() => {
    const isDue = Date.now() - syncedAt.current >= MIN_SYNC_INTERVAL_MS;
    if (!isOnline || !isForeground || !isDue) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;

    async function runSync() {
      try {
        await syncProducts(backend, storage, signal);
        if (!signal.aborted) {
          syncedAt.current = Date.now();
        }
      } catch (error) {
        if (!signal.aborted && toFailure(error).code !== 'unreachable') {
          crashReporter.reportError(error);
        }
      }
    }

    const timer = setTimeout(runSync, SYNC_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isOnline, isForeground, backend, storage, crashReporter]);
}
