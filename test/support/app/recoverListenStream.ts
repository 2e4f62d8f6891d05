import { onLog } from 'firebase/app';

/**
 * The Firestore emulator sometimes corrupts a gRPC listen stream, which the SDK
 * reports as `resource-exhausted` before backing off for a minute
 * (firebase/firebase-tools#8654). The log does not say which client was hit, so
 * every connected phone reconnects.
 */
const reconnectCallbacks = new Set<() => Promise<void>>();

export function recoverListenStream(reconnect: () => Promise<void>) {
  onLog(
    ({ message }) => {
      if (message.includes('resource-exhausted')) {
        reconnectCallbacks.forEach(callback => callback());
      }
    },
    { level: 'error' },
  );
  reconnectCallbacks.add(reconnect);
  return () => reconnectCallbacks.delete(reconnect);
}
