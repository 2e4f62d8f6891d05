import {
  type PackageForm,
  postPackageContract,
  reservePackageContract,
} from '@kapsel/domain/packages';
import type { Profile } from '@kapsel/domain/users';
import { randomInt } from 'node:crypto';
import { reservePackageCallable } from '../../functions/src/packages/reservePackage';
import { formatDeepLink } from '../../src/libs/utils/deepLink.utils';
import { buildPostRequest } from '../factories/buildPackage';
import { createFakeMailer } from '../fakes/fakeMailer';
import { createFakePushGateway } from '../fakes/fakePushGateway';
import { adminAuth, adminFirestore, createUser } from '../support/admin';
import { pressButton, typeText } from '../support/app/steps';
import { callAs } from '../support/callAs';
import {
  type Phone,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';

export const ADDRESS = 'ul. Dobra 31, Warszawa';
export const NOTE = 'two bags by the gate';
export const QUOTED_NOTE = `“${NOTE}”`;
export const RESERVE_LABEL = 'Reserve for 3 hours';

/** A random point in central Poland, so that tests share no map area. */
export function createPosition() {
  return {
    lat: 51 + randomInt(10_000) / 10_000,
    lng: 17 + randomInt(30_000) / 10_000,
    accuracyMeters: 10,
  };
}

interface PackageOptions extends Partial<PackageForm> {
  giver?: Profile;
  photoBase64?: string;
}

/** An open package worth 9.00 PLN, with `ADDRESS` and `NOTE`. */
export async function createOpenPackage(options: PackageOptions = {}) {
  const { giver: givenUser, photoBase64 = null, ...form } = options;
  const giver =
    givenUser ?? (await createUser({ displayName: 'Ola', language: 'en' }));
  const position = createPosition();
  const coordinates = { lat: position.lat, lng: position.lng };
  const { listing } = await callAs(giver, postPackageContract, {
    ...buildPostRequest({ coordinates, ...form }),
    photoBase64,
  });
  return { packageId: listing.id, listing, giver, position, coordinates };
}

export function createCollector(overrides: Partial<Profile> = {}) {
  return createUser({ displayName: 'Kuba', language: 'en', ...overrides });
}

export async function createReservedPackage(options: PackageOptions = {}) {
  const [postedPackage, collector] = await Promise.all([
    createOpenPackage(options),
    createCollector(),
  ]);
  const { details } = await callAs(collector, reservePackageContract, {
    packageId: postedPackage.packageId,
  });
  const reservationId = details?.reservationId ?? null;
  return { ...postedPackage, collector, reservationId };
}

/** For running server code in process. */
export function createServerContext(time: number) {
  return {
    now: time,
    auth: adminAuth,
    firestore: adminFirestore,
    mailer: createFakeMailer(),
    pushGateway: createFakePushGateway(),
    loadGazetteer: jest.fn(),
    getSignInCodeKey: jest.fn(),
  };
}

/** Runs the handler in process, because the Functions emulator has no settable clock. */
export function reserveAt(time: number, collector: Profile, packageId: string) {
  return reservePackageCallable.execute(
    { data: { packageId }, userId: collector.id, ipAddress: '192.0.2.1' },
    createServerContext(time),
  );
}

export function openPackage(packageId: string, options: RenderAppOptions = {}) {
  const initialUrl = formatDeepLink({ target: 'package', packageId });
  return renderApp({ initialUrl, ...options });
}

/** Opens the form from the tab bar and waits for its location. */
export async function openPostForm(phone: Phone) {
  await pressButton(phone, 'Post');
  await phone.findByRole('button', { name: /^Change location/ });
}

export async function fillPostForm(phone: Phone) {
  await typeText(phone, 'Plastic bottles', '10');
  await typeText(phone, 'Reusable glass', '4');
  await typeText(phone, 'Where are you leaving it?', NOTE);
}

export async function getStoredListing(packageId: string) {
  return (await adminFirestore.doc(`packages/${packageId}`).get()).data();
}

export async function getStoredListings(giverId: string) {
  const { docs } = await adminFirestore
    .collection('packages')
    .where('giverId', '==', giverId)
    .get();
  return docs.map(document => document.data());
}

export function getStoredText(phone: Phone): string {
  return [...phone.device.storage.items.values()].join('\n');
}
