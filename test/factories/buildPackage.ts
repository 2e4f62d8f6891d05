import { randomUUID } from 'node:crypto';
import {
  createPackageState,
  DEFAULT_AVAILABILITY_MS,
  getPublicPoint,
  type PackageContent,
  type PackageDetails,
  type PackageForm,
  type PackageListing,
  type PackageState,
  type Party,
  type ReservationRequest,
} from '@kapsel/domain/packages';

/** 10 plastic and 4 glass containers in Warszawa, worth 9.00 PLN. */
export function buildPackageForm(
  overrides: Partial<PackageForm> = {},
  now = Date.now(),
): PackageForm {
  return {
    coordinates: { lat: 52.2394, lng: 21.0259 },
    addressLabel: 'ul. Dobra 31, Warszawa',
    counts: { plastic050: 10, can050: 0, glass100: 4 },
    bags: 2,
    note: 'two bags by the gate',
    availableUntil: now + DEFAULT_AVAILABILITY_MS,
    handoverMode: 'left_outside',
    pickupHours: null,
    ...overrides,
  };
}

export function buildPostRequest(
  formOverrides: Partial<PackageForm> = {},
  now = Date.now(),
) {
  return {
    packageId: randomUUID() as string,
    form: buildPackageForm(formOverrides, now),
    photoBase64: null as string | null,
    submittedAt: now,
  };
}

function buildParty(displayName: string): Party {
  return {
    displayName,
    reliability: { givenCount: 0, collectedCount: 0, recentNoShowCount: 0 },
  };
}

export function buildPackageContent(
  overrides: Partial<PackageContent> = {},
  now = Date.now(),
): PackageContent {
  const form = buildPackageForm({}, now);
  return {
    ...form,
    addressLabel: 'ul. Dobra 31, Warszawa',
    publicPoint: getPublicPoint(overrides.coordinates ?? form.coordinates, []),
    areaLabel: 'Powiśle',
    photoPath: null,
    ...overrides,
  };
}

/** An open package of the user `giver`, posted at `now`. */
export function buildPackageState(
  contentOverrides: Partial<PackageContent> = {},
  now = Date.now(),
): PackageState {
  return createPackageState(
    {
      packageId: randomUUID(),
      giverId: 'giver',
      giver: buildParty('Ola'),
      content: buildPackageContent(contentOverrides, now),
    },
    now,
  );
}

export function buildReservationRequest(
  overrides: Partial<ReservationRequest> = {},
): ReservationRequest {
  return {
    reservationId: randomUUID(),
    collectorId: 'collector',
    collectorHistory: [],
    collector: buildParty('Bartek'),
    giver: buildParty('Ola'),
    ...overrides,
  };
}

export function buildPackageListing(
  overrides: Partial<PackageListing> = {},
): PackageListing {
  return { ...buildPackageState().listing, ...overrides };
}

export function buildPackageDetails(
  overrides: Partial<PackageDetails> = {},
): PackageDetails {
  return { ...(buildPackageState().details as PackageDetails), ...overrides };
}
