import { FUNCTIONS_REGION } from '@kapsel/domain/common';
import { onSchedule } from 'firebase-functions/scheduler';
import { createServerContext } from '../runtime/createServerContext';
import { smtpUrl } from '../runtime/settings';
import { runNotificationRetry } from './outbox';
import { runMailFallback } from './runMailFallback';

const JOB_OPTIONS = {
  schedule: 'every 1 minutes',
  region: FUNCTIONS_REGION,
  timeoutSeconds: 300,
};

export const retryNotifications = onSchedule(JOB_OPTIONS, () =>
  runNotificationRetry(createServerContext()),
);

export const mailUnreadNotifications = onSchedule(
  { ...JOB_OPTIONS, secrets: [smtpUrl] },
  () => runMailFallback(createServerContext()),
);
