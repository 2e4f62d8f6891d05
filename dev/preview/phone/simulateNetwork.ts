import { SECOND_MS } from '@kapsel/domain/common';
import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import type { PhoneController } from '../phoneController';

const SLOW_CALL_DELAY_MS = 5 * SECOND_MS;

/** Makes the `network` setting apply to Firestore and to the callables. */
export function simulateNetwork(
  phone: PhoneController,
  firestore: Firestore,
  functionsPort: number,
): void {
  phone.watchSetting('network', mode =>
    mode === 'offline' ? disableNetwork(firestore) : enableNetwork(firestore),
  );

  const fetchFromBrowser = window.fetch.bind(window);
  window.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    if (String(input).includes(`:${functionsPort}/`)) {
      const mode = phone.getState().settings.network;
      if (mode === 'offline') {
        throw new TypeError('Network request failed');
      }
      if (mode === 'slow') {
        await new Promise(resolve => setTimeout(resolve, SLOW_CALL_DELAY_MS));
      }
    }
    return fetchFromBrowser(input, init);
  };
}
