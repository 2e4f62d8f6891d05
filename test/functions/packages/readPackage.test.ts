import { readPackage } from '../../../functions/src/packages/store/readPackage';
import { setUpServer } from '../../support/functions/setUpServer';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

test('a reservation that commits during an unlocked read leaves that read with a stale version', async () => {
  const { firestore } = server;
  const { collector, packageId } = await packages.createOpenPackage();
  const interruptedReader = {
    async getAll(...refs) {
      const snapshots = [];
      for (const ref of refs) {
        snapshots.push(await ref.get());
        await packages.reservePackage(collector, packageId);
      }
      return snapshots;
    },
  };

  const interrupted = await readPackage(
    firestore,
    interruptedReader,
    packageId,
  );

  const current = await readPackage(firestore, firestore, packageId);
  expect(interrupted.version).not.toEqual(current.version);
});
