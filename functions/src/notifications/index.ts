import { FUNCTIONS_REGION } from '@kapsel/domain/common';
import { onSchedule } from 'firebase-functions/scheduler';
import { createServerContext } from '../runtime/createServerContext';
import { smtpUrl } from '../runtime/settings';
import { runMailFallback } from './runMailFallback';

export const mailUnreadNotifications = onSchedule(
  {
    schedule: 'every 1 minutes',
    region: FUNCTIONS_REGION,
    timeoutSeconds: 300,
    secrets: [smtpUrl],
  },
  () => runMailFallback(createServerContext()),
);
