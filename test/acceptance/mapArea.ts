import type { Coordinates } from '@kapsel/domain/geo';
import { adminFirestore } from '../support/admin';
import {
  type Phone,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

/**
 * Gives each test of a file an empty rural area, far from the other
 * suites' data, and deletes the documents that the test stored there.
 */
export function setUpMapArea(center: Coordinates) {
  const storedPaths: string[] = [];

  afterEach(() =>
    Promise.all(
      storedPaths.splice(0).map(path => adminFirestore.doc(path).delete()),
    ),
  );

  /** Writes public documents directly, for tests that only look at them. */
  async function storeDocuments(
    collection: 'packages' | 'machines',
    documents: { id: string }[],
  ) {
    const batch = adminFirestore.batch();
    for (const document of documents) {
      const path = `${collection}/${document.id}`;
      storedPaths.push(path);
      batch.set(adminFirestore.doc(path), document);
    }
    await batch.commit();
  }

  function openApp(options: RenderAppOptions = {}) {
    return renderApp({
      position: { ...center, accuracyMeters: 10 },
      ...options,
    });
  }

  return { storeDocuments, openApp };
}

export function waitUntilCached(phone: Phone, text: string) {
  return waitUntil(`the map cache contains ${text}`, async () =>
    [...phone.device.storage.items].some(
      ([key, value]) => key.endsWith('/map') && value.includes(text),
    ),
  );
}

export function waitUntilMapIsCentered(phone: Phone, center: Coordinates) {
  return waitUntil(
    'the map is centred on the user',
    async () =>
      phone.queryByTestId('map-view') !== null &&
      phone.device.map.getCamera().center.lat === center.lat,
  );
}
