import { isDeepStrictEqual } from 'node:util';
import type { Coordinates } from '@kapsel/domain/geo';
import {
  getPublicPoint,
  type PackageContent,
  type PackageForm,
} from '@kapsel/domain/packages';
import type { Transaction } from 'firebase-admin/firestore';
import { assertInPoland } from '../geocoding/assertInPoland';
import type { Gazetteer } from '../geocoding/gazetteer.types';
import type { CallContext } from '../runtime/defineCallable';
import { encodePhoto } from './encodePhoto';
import { getPublicPointsRef } from './store/packageRefs';

const MAX_REMEMBERED_POINT_COUNT = 100;

export interface PackageSubmission {
  form: PackageForm;
  jpeg: Buffer | undefined;
  gazetteer: Gazetteer;
}

/** The slow part of a post or an edit, kept out of the transaction. */
export async function prepareSubmission(
  context: CallContext,
  form: PackageForm,
  photoBase64: string | null | undefined,
): Promise<PackageSubmission> {
  const gazetteer = await context.loadGazetteer();
  assertInPoland(gazetteer, form.coordinates);
  const jpeg = photoBase64 ? await encodePhoto(photoBase64) : undefined;
  return { form, jpeg, gazetteer };
}

async function assignPublicPoint(
  { firestore, caller }: CallContext,
  transaction: Transaction,
  exactPoint: Coordinates,
): Promise<Coordinates> {
  const pointsRef = getPublicPointsRef(firestore, caller.id);
  const earlierPoints = (await transaction.get(pointsRef)).data()?.points ?? [];
  const publicPoint = getPublicPoint(exactPoint, earlierPoints);
  const points = [
    publicPoint,
    ...earlierPoints.filter(point => !isDeepStrictEqual(point, publicPoint)),
  ].slice(0, MAX_REMEMBERED_POINT_COUNT);
  if (!isDeepStrictEqual(points, earlierPoints)) {
    transaction.set(pointsRef, { points });
  }
  return publicPoint;
}

/** It may write, so it must follow the transaction's other reads. */
export async function resolveContent(
  context: CallContext,
  transaction: Transaction,
  { form, gazetteer }: PackageSubmission,
  photoPath: string | null,
): Promise<PackageContent> {
  const { coordinates, addressLabel } = form;
  const publicPoint = await assignPublicPoint(
    context,
    transaction,
    coordinates,
  );
  return {
    ...form,
    addressLabel: addressLabel ?? gazetteer.getAddressLabel(coordinates),
    publicPoint,
    areaLabel: gazetteer.getAreaLabel(publicPoint),
    photoPath,
  };
}
