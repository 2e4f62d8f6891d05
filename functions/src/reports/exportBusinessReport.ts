import {
  exportBusinessReportContract,
  summarizePickups,
} from '@kapsel/domain/reports';
import { defineCallable } from '../runtime/defineCallable';
import { formatReportCsv } from './formatReportCsv';
import { loadPickups } from './loadPickups';

export const exportBusinessReportCallable = defineCallable(
  exportBusinessReportContract,
  { access: 'member', dailyQuota: 100 },
  async ({ period, language }, context) => {
    const pickups = await loadPickups(context, period);
    const report = summarizePickups(period, pickups);
    const company = context.caller;
    return {
      report,
      csv: formatReportCsv({ company, report, pickups, language }),
    };
  },
);
