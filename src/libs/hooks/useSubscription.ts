import type { Failure } from '@kapsel/domain/common';
import { useCallback, useEffect, useState } from 'react';
import type { Backend } from '../../services/backend.service';
import { useBackend } from '../../services/BackendContext';
import type {
  Observer,
  Unsubscribe,
} from '../../services/subscription.service';
import { useIsOnline } from './useIsOnline';

export type Subscribe<Args extends unknown[], Data> = (
  backend: Backend,
  ...rest: [...Args, Observer<Data>]
) => Unsubscribe;

export interface Subscription<Data> {
  /** Undefined until the first reply, and after a failure. */
  data: Data | undefined;
  error: Failure | undefined;
  isLoading: boolean;
  retry(): void;
}

interface Result<Data> {
  key: string;
  data?: Data;
  error?: Failure;
}

const OFFLINE_FAILURE: Failure = { code: 'offline' };

/**
 * Listens with a service function while the component is mounted. `args` are
 * compared by value and must be JSON; null skips the subscription.
 */
export function useSubscription<Args extends unknown[], Data>(
  subscribe: Subscribe<Args, Data>,
  args: NoInfer<Args> | null,
): Subscription<Data> {
  const backend = useBackend();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<Result<Data>>();
  const argsJson = JSON.stringify(args);
  const key = `${retryCount}:${argsJson}`;

  useEffect(() => {
    const parsedArgs: Args | null = JSON.parse(argsJson);
    if (parsedArgs === null) {
      return;
    }
    return subscribe(backend, ...parsedArgs, {
      onData: (data: Data) => setResult({ key, data }),
      onFailure: (error: Failure) => setResult({ key, error }),
    });
  }, [subscribe, backend, argsJson, key]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  const current = result?.key === key ? result : undefined;
  const isWaiting = args !== null && current === undefined;
  return {
    data: current?.data,
    error: isWaiting && !isOnline ? OFFLINE_FAILURE : current?.error,
    isLoading: isWaiting && isOnline,
    retry,
  };
}
