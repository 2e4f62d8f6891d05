import {
  getBusinessReportContract,
  summarizePickups,
} from '@kapsel/domain/reports';
import { defineCallable } from '../runtime/defineCallable';
import { loadPickups } from './loadPickups';

export const getBusinessReportCallable = defineCallable(
  getBusinessReportContract,
  { access: 'member', dailyQuota: 300 },
  async (period, context) =>
    summarizePickups(period, await loadPickups(context, period)),
);
