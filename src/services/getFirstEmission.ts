import type { Observer, Unsubscribe } from './subscription.service';

/** Reads a subscription once. Resolves to null after a failure or `timeoutMs`. */
export function getFirstEmission<Data>(
  subscribe: (observer: Observer<Data>) => Unsubscribe,
  timeoutMs: number,
): Promise<Data | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => settlePromise(null), timeoutMs);
    const unsubscribe = subscribe({
      onData: settlePromise,
      onFailure: () => settlePromise(null),
    });

    function settlePromise(data: Data | null) {
      clearTimeout(timer);
      unsubscribe();
      resolve(data);
    }
  });
}
