import { FUNCTIONS_REGION } from '@kapsel/domain/common';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { createServerContext } from '../runtime/createServerContext';
import { runSweep } from './runSweep';

export const sweepPackages = onSchedule(
  {
    schedule: 'every 1 minutes',
    region: FUNCTIONS_REGION,
    timeoutSeconds: 300,
  },
  async () => {
    logger.info('The sweep finished.', await runSweep(createServerContext()));
  },
);
