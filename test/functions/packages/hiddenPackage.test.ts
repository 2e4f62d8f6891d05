import { setPackageHidden } from '@kapsel/domain/packages';
import { updatePackage } from '../../../functions/src/packages/store/packageTransaction';
import { setUpServer } from '../../support/functions/setUpServer';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

const hidePackage = packageId =>
  updatePackage(server.getContext(), packageId, state =>
    setPackageHidden(state, true, server.clock.now),
  );

describe('a hidden package', () => {
  test('is notified to its giver once', async () => {
    const { giver, packageId } = await packages.createOpenPackage();

    await hidePackage(packageId);
    await hidePackage(packageId);

    expect(packages.getNotifiedKinds(giver)).toEqual(['package_hidden']);
  });

  test('is not revived by an edit', async () => {
    const { giver, packageId } = await packages.createOpenPackage();
    await hidePackage(packageId);

    const { listing } = await packages.editPackage(giver, packageId);

    expect(listing).toMatchObject({ hidden: true, listed: false });
  });

  test('lets an existing reservation finish', async () => {
    const { collector, packageId } = await packages.createReservedPackage();
    await hidePackage(packageId);

    const { listing } = await packages.markPickedUp(collector, packageId);

    expect(listing.status).toBe('picked_up');
  });
});
