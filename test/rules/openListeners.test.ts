import { HOUR_MS } from '@kapsel/domain/common';
import { doc, onSnapshot } from 'firebase/firestore';
import { buildPhotoBase64 } from '../factories/buildPhoto';
import { createPackageActions } from '../functions/packages/packageActions';
import { setUpServer } from '../support/functions/setUpServer';
import { waitUntil } from '../support/waitUntil';
import { setUpRulesClients } from './setUpRules';

const server = setUpServer();
const packages = createPackageActions(server);
const getClient = setUpRulesClients(server.projectId);

async function openListener(user, path) {
  const listener = { documents: [], errorCode: null };
  listener.close = onSnapshot(
    doc(getClient(user.id), path),
    snapshot => listener.documents.push(snapshot.data()),
    error => (listener.errorCode = error.code),
  );
  await waitUntil(
    'the first snapshot',
    async () => listener.documents.length > 0,
  );
  return listener;
}

test.each(['details', 'photo'])(
  "does not send the giver's edit of %s to a timed-out collector",
  async documentId => {
    const { giver, collector, packageId } =
      await packages.createReservedPackage(await buildPhotoBase64());
    const listener = await openListener(
      collector,
      `packages/${packageId}/private/${documentId}`,
    );
    server.clock.advance(3 * HOUR_MS);

    const newPhoto = await buildPhotoBase64(64, 64);
    await packages.editPackage(
      giver,
      packageId,
      { note: 'behind the shed' },
      newPhoto,
    );

    await waitUntil(
      'an error or a second snapshot',
      async () => listener.errorCode ?? listener.documents.length > 1,
    );
    listener.close();
    expect(listener.errorCode).toBe('permission-denied');
    expect(listener.documents).toHaveLength(1);
  },
);

test("keeps a second collector's listener open from open to reserved", async () => {
  const { collector, stranger, packageId } = await packages.createOpenPackage();
  const listener = await openListener(stranger, `packages/${packageId}`);

  await packages.reservePackage(collector, packageId);

  await waitUntil(
    'a second snapshot',
    async () => listener.documents.length > 1,
  );
  listener.close();
  expect(listener.documents.map(({ status }) => status)).toEqual([
    'open',
    'reserved',
  ]);
});
