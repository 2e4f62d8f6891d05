import { FUNCTIONS_REGION } from '@kapsel/domain/common';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createServerContext } from '../runtime/createServerContext';
import { signInCodeKey } from '../runtime/settings';
import { toCloudFunction } from '../runtime/toCloudFunction';
import { deleteAccountCallable } from './deleteAccount';
import { DELETION_JOBS_COLLECTION } from './deletionJobsRef';
import { eraseAccount } from './eraseAccount';
import { exportAccountCallable } from './exportAccount';
import { runFinalPasses } from './runFinalPasses';

const JOB_OPTIONS = { region: FUNCTIONS_REGION, timeoutSeconds: 300 };

export const exportAccount = toCloudFunction(exportAccountCallable, {
  memory: '512MiB',
});
export const deleteAccount = toCloudFunction(deleteAccountCallable, {
  secrets: [signInCodeKey],
});

export const startAccountDeletion = onDocumentCreated(
  { ...JOB_OPTIONS, document: `${DELETION_JOBS_COLLECTION}/{userId}` },
  ({ params }) => eraseAccount(createServerContext(), params.userId),
);

export const finishAccountDeletions = onSchedule(
  { ...JOB_OPTIONS, schedule: 'every 5 minutes' },
  () => runFinalPasses(createServerContext()),
);
