import { DAY_MS } from '@kapsel/domain/common';
import { logReturnCallable } from '../../functions/src/returns/logReturn';
import { callAt } from './seedContext';

const DEMO_RETURNS = [
  {
    daysAgo: 12,
    machineId: 'supersam-solec',
    counts: { plastic050: 31, can050: 18, glass100: 6 },
  },
  {
    daysAgo: 5,
    machineId: 'market-tamka',
    counts: { plastic050: 12, can050: 40, glass100: 0 },
  },
  {
    daysAgo: 2,
    machineId: null,
    counts: { plastic050: 0, can050: 0, glass100: 14 },
  },
];

export async function seedReturns(now: number): Promise<void> {
  for (const { daysAgo, machineId, counts } of DEMO_RETURNS) {
    await callAt(now - daysAgo * DAY_MS, 'kuba', logReturnCallable, {
      returnLogId: `demo-return-${daysAgo}`,
      machineId,
      packageIds: [],
      counts,
    });
  }
}
