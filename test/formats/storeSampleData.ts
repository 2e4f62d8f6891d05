import { sendNearbyAlerts } from '../../functions/src/alerts/sendNearbyAlerts';
import { buildMachineForm } from '../factories/buildMachine';
import { buildPhotoBase64 } from '../factories/buildPhoto';
import { buildBarcode, buildProductInput } from '../factories/buildProduct';
import type { setUpFixture } from '../faults/support/setUpFixture';
import { createAccountActions } from '../functions/account/accountActions';
import { spyOnErrorLog } from '../support/functions/spyOnErrorLog';

type Fixture = ReturnType<typeof setUpFixture>;

async function storeModeratedData({ callByName }: Fixture) {
  const product = buildProductInput({ barcode: buildBarcode(4) });
  await callByName('saveProduct', 'moderator', { product, isNew: true });
  await callByName('deleteProduct', 'moderator', { barcode: product.barcode });

  const machineId = 'removed';
  await callByName('addMachine', 'giver', {
    machineId,
    form: buildMachineForm(),
    isDistinct: true,
  });
  await callByName('removeMachine', 'moderator', { machineId });

  const target = { type: 'machine_report', id: 'sample' };
  await callByName('reportMachineStatus', 'collector', {
    reportId: target.id,
    machineId: 'machine',
    status: 'working',
  });
  await callByName('flagContent', 'giver', {
    target,
    form: { reason: 'spam', comment: '' },
  });
  await callByName('decideCase', 'moderator', {
    target,
    revision: 0,
    decision: 'approve',
  });
}

/** Adds what the fixture lacks, so that each kind of document exists. The examples still succeed. */
export async function storeSampleData(fixture: Fixture): Promise<void> {
  const { server, callWith, getRequest } = fixture;
  const callExampleWith = (name: string, changes: object) =>
    callWith(name, { ...getRequest(name), ...changes });

  await storeModeratedData(fixture);
  await callExampleWith('postPackage', {
    packageId: 'sample',
    photoBase64: await buildPhotoBase64(),
  });
  await sendNearbyAlerts(server.getContext(), 'sample');
  await callExampleWith('logReturn', { returnLogId: 'sample', packageIds: [] });

  // A failed delivery stays in the outbox.
  spyOnErrorLog();
  server.pushGateway.send.mockRejectedValueOnce(new Error('Gateway is down.'));
  await callExampleWith('sendMessage', { messageId: 'sample' });

  await createAccountActions(server).requestDeletion(
    await server.createUser({ id: 'deleting' }),
  );
}
