import { DomainError } from '../../common';
import { getDepositValue } from '../../containers';
import { type Coordinates, getGeohashCells } from '../../geo';
import { MAX_AVAILABILITY_MS, MAX_CLOCK_SKEW_MS } from '../limits';
import type { Party } from '../packageDetails';
import type { PackageForm } from '../packageForm';
import {
  applyChanges,
  assertEditable,
  assertGiver,
  type PackageState,
} from './packageState';

/** The giver's form with what the server derives from it. */
export interface PackageContent extends PackageForm {
  addressLabel: string;
  publicPoint: Coordinates;
  areaLabel: string;
  photoPath: string | null;
}

function limitAvailability(availableUntil: number, now: number): number {
  const latestTime = now + MAX_AVAILABILITY_MS;
  if (
    availableUntil <= now ||
    availableUntil > latestTime + MAX_CLOCK_SKEW_MS
  ) {
    throw new DomainError(
      'availability_invalid',
      `availableUntil ${availableUntil} is outside (${now}, ${latestTime}].`,
    );
  }
  return Math.min(availableUntil, latestTime);
}

function getListingFields(content: PackageContent, now: number) {
  return {
    ...getGeohashCells(content.publicPoint),
    fuzzLat: content.publicPoint.lat,
    fuzzLng: content.publicPoint.lng,
    areaLabel: content.areaLabel,
    counts: content.counts,
    bags: content.bags,
    estValue: getDepositValue(content.counts),
    hasPhoto: content.photoPath !== null,
    handoverMode: content.handoverMode,
    pickupHours: content.pickupHours,
    availableUntil: limitAvailability(content.availableUntil, now),
  };
}

function getDetailsFields(content: PackageContent) {
  const { coordinates, addressLabel, note, photoPath } = content;
  return { ...coordinates, addressLabel, note, photoPath };
}

interface NewPackage {
  packageId: string;
  giverId: string;
  giver: Party;
  content: PackageContent;
}

export function createPackageState(
  { packageId, giverId, giver, content }: NewPackage,
  now: number,
): PackageState {
  return {
    listing: {
      ...getListingFields(content, now),
      id: packageId,
      giverId,
      status: 'open',
      hidden: false,
      listed: true,
      reservedAt: null,
      reservedUntil: 0,
      pickedUpAt: null,
      isPickupDisputed: false,
      completedAt: null,
      missingReportedAt: null,
      createdAt: now,
      updatedAt: now,
    },
    details: {
      ...getDetailsFields(content),
      packageId,
      giverId,
      giver,
      collectorId: null,
      collector: null,
      formerCollectorName: null,
      isHandoverConfirmed: false,
      reservationId: null,
      lastReservationId: null,
      reservedUntil: 0,
    },
    record: {
      lastReservation: null,
      returnLogId: null,
      closedAt: null,
      lastPostAttempt: null,
    },
  };
}

export function editPackage(
  state: PackageState,
  giverId: string,
  content: PackageContent,
  now: number,
): PackageState {
  assertGiver(state, giverId);
  assertEditable(state, ['open']);
  return applyChanges(
    state,
    {
      listing: getListingFields(content, now),
      details: getDetailsFields(content),
    },
    now,
  );
}
