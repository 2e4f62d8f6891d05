import type { Coordinates } from '@kapsel/domain/geo';
import { createEmitter } from '../../dev/shared/createEmitter';

export function createFakeLinks(initialUrl: string | null) {
  const incomingUrls = createEmitter<string>();
  return {
    openUrl: jest.fn(async (_url: string) => true),
    openDirections: jest.fn(async (_destination: Coordinates) => true),
    getInitialUrl: async () => initialUrl,
    subscribe: incomingUrls.subscribe,
    /** Delivers a deep link to the running app. */
    receiveUrl: incomingUrls.emit,
  };
}
