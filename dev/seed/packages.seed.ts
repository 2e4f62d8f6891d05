import { HOUR_MS } from '@kapsel/domain/common';
import type { PackageForm } from '@kapsel/domain/packages';
import fs from 'node:fs';
import path from 'node:path';
import { cancelPackageCallable } from '../../functions/src/packages/cancelPackage';
import { confirmHandoverCallable } from '../../functions/src/packages/confirmHandover';
import { postPackageCallable } from '../../functions/src/packages/postPackage';
import { reservePackageCallable } from '../../functions/src/packages/reservePackage';
import { runSweep } from '../../functions/src/sweep/runSweep';
import {
  CAFE_HISTORY,
  type DemoPackage,
  TEST_LOGIN_PACKAGES,
} from './demoPackages';
import { NEIGHBOR_PACKAGES } from './neighborPackages';
import { callAt, getContextAt } from './seedContext';

export const PHOTO_FILE = path.join(__dirname, 'demoPhoto.jpg');

function createForm(demo: DemoPackage, postedAt: number): PackageForm {
  const [lat, lng] = demo.at;
  const [plastic050, can050, glass100] = demo.containers;
  return {
    coordinates: { lat, lng },
    addressLabel: null,
    counts: { plastic050, can050, glass100 },
    bags: demo.bags ?? 1,
    note: demo.note,
    availableUntil: postedAt + (demo.availableHours ?? 48) * HOUR_MS,
    handoverMode: demo.handoverMode ?? 'left_outside',
    pickupHours: demo.pickupHours ?? null,
  };
}

/** Posts `demo` and replays its events at their past times. */
export async function seedPackage(
  demo: DemoPackage,
  now: number,
): Promise<void> {
  const { id: packageId, giverId, reserved } = demo;
  const getTime = (hoursAgo: number) => now - Math.round(hoursAgo * HOUR_MS);
  const postedAt = getTime(demo.postedHoursAgo);

  await callAt(postedAt, giverId, postPackageCallable, {
    packageId,
    form: createForm(demo, postedAt),
    photoBase64: demo.hasPhoto ? fs.readFileSync(PHOTO_FILE, 'base64') : null,
    submittedAt: postedAt,
  });
  if (reserved) {
    await callAt(
      getTime(reserved.hoursAgo),
      reserved.collectorId,
      reservePackageCallable,
      { packageId },
    );
  }
  if (demo.pickedUpHoursAgo) {
    await callAt(
      getTime(demo.pickedUpHoursAgo),
      giverId,
      confirmHandoverCallable,
      { packageId },
    );
  }
  if (demo.cancelledHoursAgo) {
    await callAt(
      getTime(demo.cancelledHoursAgo),
      giverId,
      cancelPackageCallable,
      { packageId, expectedStatus: 'open' },
    );
  }
}

export async function seedPackages(now: number): Promise<void> {
  const oldestFirst = [
    ...TEST_LOGIN_PACKAGES,
    ...CAFE_HISTORY,
    ...NEIGHBOR_PACKAGES,
  ].sort((first, second) => second.postedHoursAgo - first.postedHoursAgo);
  for (const demo of oldestFirst) {
    await seedPackage(demo, now);
  }
  // Dated in the past, so that its notifications count as history.
  await runSweep(getContextAt(now - 2 * HOUR_MS));
}
