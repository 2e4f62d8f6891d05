import { getCaseId } from '@kapsel/domain/flags';
import type { PackageReply } from '@kapsel/domain/packages';
import { buildAlertSettings } from '../../factories/buildAlertSettings';
import { buildMachineForm } from '../../factories/buildMachine';
import { buildPostRequest } from '../../factories/buildPackage';
import type { TestServer } from '../../support/functions/setUpServer';
import {
  type GeneratedValues,
  INSPECTORATE_FORM,
  START_TIME,
  SUGGESTED_PRODUCT,
  VERIFIED_PRODUCT,
} from './examples';

export type CallByName = (
  name: string,
  callerId: string | null,
  request: unknown,
) => Promise<unknown>;

async function createUsers(server: TestServer) {
  await Promise.all([
    server.createUser({ id: 'giver', accountType: 'business' }),
    server.createUser({ id: 'collector' }),
    server.createUser({ id: 'stranger' }),
    server.createUser({ id: 'suspended', status: 'suspended' }),
    server.createUser({ id: 'moderator', isModerator: true }),
    server.auth.createUser({
      uid: 'newcomer',
      email: 'newcomer@example.com',
      emailVerified: true,
    }),
  ]);
  await server.firestore
    .doc('users/giver/blocks/suspended')
    .set({ id: 'suspended', displayName: 'Ola', createdAt: START_TIME });
}

/** Each package is named after its state. Returns the id of the running reservation. */
async function createPackages(callByName: CallByName): Promise<string> {
  for (const packageId of ['open', 'reserved', 'pickedUp', 'flagged']) {
    await callByName('postPackage', 'giver', {
      ...buildPostRequest({}, START_TIME),
      packageId,
    });
  }
  await callByName('reservePackage', 'collector', { packageId: 'pickedUp' });
  await callByName('markPickedUp', 'collector', { packageId: 'pickedUp' });
  await callByName('reservePackage', 'stranger', { packageId: 'flagged' });
  await callByName('reportPackageMissing', 'stranger', {
    packageId: 'flagged',
  });
  const { details } = (await callByName('reservePackage', 'collector', {
    packageId: 'reserved',
  })) as PackageReply;
  return details.reservationId;
}

async function createCommunityData(server: TestServer, callByName: CallByName) {
  await callByName('addMachine', 'giver', {
    machineId: 'machine',
    form: buildMachineForm(),
    isDistinct: true,
  });
  await callByName('suggestProduct', 'giver', { product: SUGGESTED_PRODUCT });
  await callByName('saveProduct', 'moderator', {
    product: VERIFIED_PRODUCT,
    isNew: true,
  });
  await callByName('saveAlertSubscription', 'stranger', buildAlertSettings());
  await server.firestore
    .doc('inspectorates/14')
    .set({ ...INSPECTORATE_FORM, id: 14, voivodeship: 'mazowieckie' });
}

async function requestProof(
  server: TestServer,
  callByName: CallByName,
  email: string,
) {
  const { challengeId } = (await callByName('requestSignInCode', null, {
    email,
    language: 'en',
  })) as { challengeId: string };
  const [code] = server.mailer.getMails(email)[0].text.match(/\d{6}/);
  return { challengeId, code };
}

/** Stores everything that the examples refer to. */
export async function createFixture(
  server: TestServer,
  callByName: CallByName,
): Promise<GeneratedValues> {
  await createUsers(server);
  const reservationId = await createPackages(callByName);
  await createCommunityData(server, callByName);
  const caseId = getCaseId({ type: 'package', id: 'flagged' });
  const flagCase = await server.firestore.doc(`flagCases/${caseId}`).get();
  return {
    reservationId,
    caseRevision: flagCase.get('revision'),
    suggestedAt: START_TIME,
    giverProof: await requestProof(server, callByName, 'giver@example.com'),
    visitorProof: await requestProof(server, callByName, 'visitor@example.com'),
  };
}
