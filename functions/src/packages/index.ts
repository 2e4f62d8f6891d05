import type { CallableOptions } from 'firebase-functions/https';
import { toCloudFunction } from '../runtime/toCloudFunction';
import { cancelPackageCallable } from './cancelPackage';
import { cancelReservationCallable } from './cancelReservation';
import { confirmHandoverCallable } from './confirmHandover';
import { confirmPackagePresentCallable } from './confirmPackagePresent';
import { correctPackageCountsCallable } from './correctPackageCounts';
import { editPackageCallable } from './editPackage';
import { markPickedUpCallable } from './markPickedUp';
import { postPackageCallable } from './postPackage';
import { reportPackageMissingCallable } from './reportPackageMissing';
import { reservePackageCallable } from './reservePackage';

// An instance holds the gazetteer and decodes a photo for each concurrent call.
const SUBMISSION_OPTIONS: CallableOptions = { memory: '1GiB', concurrency: 8 };

export const postPackage = toCloudFunction(
  postPackageCallable,
  SUBMISSION_OPTIONS,
);
export const editPackage = toCloudFunction(
  editPackageCallable,
  SUBMISSION_OPTIONS,
);
export const cancelPackage = toCloudFunction(cancelPackageCallable);
export const cancelReservation = toCloudFunction(cancelReservationCallable);
export const confirmHandover = toCloudFunction(confirmHandoverCallable);
export const confirmPackagePresent = toCloudFunction(
  confirmPackagePresentCallable,
);
export const correctPackageCounts = toCloudFunction(
  correctPackageCountsCallable,
);
export const markPickedUp = toCloudFunction(markPickedUpCallable);
export const reportPackageMissing = toCloudFunction(
  reportPackageMissingCallable,
);
export const reservePackage = toCloudFunction(reservePackageCallable);
