import { randomUUID } from 'node:crypto';
import type { Profile } from '@kapsel/domain/users';
import { saveAlertSubscriptionCallable } from '../../../functions/src/alerts/saveAlertSubscription';
import { sendNearbyAlerts } from '../../../functions/src/alerts/sendNearbyAlerts';
import { flagContentCallable } from '../../../functions/src/flags/flagContent';
import { addMachineCallable } from '../../../functions/src/machines/addMachine';
import { reportMachineStatusCallable } from '../../../functions/src/machines/reportMachineStatus';
import { sendMessageCallable } from '../../../functions/src/messages/sendMessage';
import {
  reinstateAccountCallable,
  suspendAccountCallable,
} from '../../../functions/src/moderation/accounts/suspension';
import { createInboxPushGateway } from '../../../functions/src/notifications/inboxPushGateway';
import { suggestProductCallable } from '../../../functions/src/products/suggestProduct';
import { logReturnCallable } from '../../../functions/src/returns/logReturn';
import { buildAlertSettings } from '../../factories/buildAlertSettings';
import { buildMachineForm } from '../../factories/buildMachine';
import { buildPhotoBase64 } from '../../factories/buildPhoto';
import { buildProductInput } from '../../factories/buildProduct';
import type { TestServer } from '../../support/functions/setUpServer';
import { createPackageActions } from '../packages/packageActions';
import { createAccountActions } from './accountActions';

export const USER_DATA = {
  displayName: 'Zenobia',
  companyName: 'Piekarnia Zenobii',
  taxId: '1234563218',
  note: 'behind the green bench',
  addressLabel: 'ul. Lipowa 77, Warszawa',
  message: 'I am wearing a red hat',
  flagComment: 'I saw no bags here',
  suspensionReason: 'Asked for payment twice',
};
export const NEIGHBOR_DATA = {
  displayName: 'Barnaba',
  note: 'next to the blue door',
  addressLabel: 'ul. Topiel 12, Warszawa',
  message: 'Ring flat number nine',
};
const USER_COORDINATES = { lat: 52.239417, lng: 21.025913 };
const USER_FORM = {
  note: USER_DATA.note,
  addressLabel: USER_DATA.addressLabel,
  coordinates: USER_COORDINATES,
};
const NEIGHBOR_FORM = {
  note: NEIGHBOR_DATA.note,
  addressLabel: NEIGHBOR_DATA.addressLabel,
};

async function recordModeration(server: TestServer, user: Profile) {
  const [moderator, offender] = await Promise.all([
    server.createUser({ isModerator: true }),
    server.createUser(),
  ]);
  await server.call(suspendAccountCallable, moderator, {
    userId: user.id,
    reason: USER_DATA.suspensionReason,
  });
  await server.call(reinstateAccountCallable, moderator, { userId: user.id });
  await server.firestore.doc(`users/${user.id}`).update({ isModerator: true });
  await server.call(suspendAccountCallable, user, {
    userId: offender.id,
    reason: 'Spam',
  });
}

async function recordPackages(
  server: TestServer,
  user: Profile,
  neighbor: Profile,
) {
  const packages = createPackageActions(server);
  const photoBase64 = await buildPhotoBase64();
  const ids = {
    open: await packages.postPackage(user, USER_FORM, photoBase64),
    reservedByNeighbor: await packages.postPackage(user, USER_FORM),
    given: await packages.postPackage(user, USER_FORM),
    reservedByUser: await packages.postPackage(neighbor, NEIGHBOR_FORM),
    collected: await packages.postPackage(neighbor, NEIGHBOR_FORM),
    released: await packages.postPackage(neighbor, NEIGHBOR_FORM),
  };
  await sendNearbyAlerts(server.getContext(), ids.released);
  await packages.reservePackage(neighbor, ids.reservedByNeighbor);
  await packages.reservePackage(neighbor, ids.given);
  await packages.markPickedUp(neighbor, ids.given);
  await packages.reservePackage(user, ids.collected);
  await packages.markPickedUp(user, ids.collected);
  await packages.reservePackage(user, ids.released);
  await packages.cancelReservation(user, ids.released);

  const { details } = await packages.reservePackage(user, ids.reservedByUser);
  for (const [sender, text] of [
    [user, USER_DATA.message],
    [neighbor, NEIGHBOR_DATA.message],
  ]) {
    await server.call(sendMessageCallable, sender, {
      messageId: randomUUID(),
      packageId: ids.reservedByUser,
      reservationId: details.reservationId,
      content: { type: 'text', text },
    });
  }
  return ids;
}

async function recordMutualBlock(server: TestServer, user: Profile) {
  const packages = createPackageActions(server);
  const blockedUser = await server.createUser({
    displayName: NEIGHBOR_DATA.displayName,
  });
  const packageId = await packages.postPackage(blockedUser, NEIGHBOR_FORM);
  await packages.reservePackage(user, packageId);
  await packages.blockUser(blockedUser, packageId);
  await packages.blockUser(user, packageId);
  return blockedUser;
}

async function recordContributions(
  server: TestServer,
  user: Profile,
  collectedPackageId: string,
) {
  const machineId = 'machine';
  await server.call(addMachineCallable, user, {
    machineId,
    form: buildMachineForm(),
    isDistinct: true,
  });
  await server.call(reportMachineStatusCallable, user, {
    reportId: 'report',
    machineId,
    status: 'full',
  });
  await server.call(suggestProductCallable, user, {
    product: buildProductInput(),
  });
  await server.call(logReturnCallable, user, {
    returnLogId: 'return',
    machineId,
    packageIds: [collectedPackageId],
    counts: { plastic050: 10, can050: 0, glass100: 4 },
  });
}

/** A business that has used every feature, mostly with `neighbor`, another business. */
export async function createUsedAccount(server: TestServer) {
  server.pushGateway.send.mockImplementation(
    createInboxPushGateway(server.firestore, server.clock.now).send,
  );
  const { displayName, companyName, taxId } = USER_DATA;
  const [user, neighbor] = await Promise.all([
    server.createUser({
      accountType: 'business',
      displayName,
      companyName,
      taxId,
    }),
    server.createUser({
      accountType: 'business',
      displayName: NEIGHBOR_DATA.displayName,
    }),
  ]);
  await recordModeration(server, user);
  await server.call(saveAlertSubscriptionCallable, user, buildAlertSettings());
  const packageIds = await recordPackages(server, user, neighbor);
  const blockedUser = await recordMutualBlock(server, user);
  await recordContributions(server, user, packageIds.collected);

  const flags = [
    [user, { type: 'package', id: packageIds.released }, USER_DATA.flagComment],
    [neighbor, { type: 'package', id: packageIds.open }, 'Looks fake'],
    [neighbor, { type: 'machine_report', id: 'report' }, 'It works'],
  ];
  for (const [flagger, target, comment] of flags) {
    await server.call(flagContentCallable, flagger, {
      target,
      form: { reason: 'other', comment },
    });
  }
  // Leaves an unused challenge, which holds the address.
  await createAccountActions(server).requestProof(user);

  const personalTexts = [
    user.id,
    user.email,
    ...Object.values(USER_DATA),
    ...Object.values(USER_COORDINATES).map(String),
  ];
  return { user, neighbor, blockedUser, packageIds, personalTexts };
}
