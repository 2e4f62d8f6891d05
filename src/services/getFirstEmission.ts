import type { Observer, Unsubscribe } from './subscription.service';

/** Reads a subscription once. Resolves to null after a failure or `timeoutMs`. */
export function getFirstEmission<Data>(
  subscribe: (observer: Observer<Data>) => Unsubscribe,
  timeoutMs: number,
): Promise<Data | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => settle(null), timeoutMs);
    const unsubscribe = subscribe({
      onData: settle,
      onFailure: () => settle(null),
    });

    function settle(data: Data | null) {
      clearTimeout(timer);
      unsubscribe();
      resolve(data);
    }
  });
}
