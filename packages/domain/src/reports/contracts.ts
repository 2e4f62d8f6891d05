import { z } from 'zod';
import { type CallableContract, languageSchema } from '../common';
import { businessReportSchema } from './businessReport';
import { reportPeriodSchema } from './reportPeriod';

export const getBusinessReportContract = {
  name: 'getBusinessReport',
  request: reportPeriodSchema,
  response: businessReportSchema,
} satisfies CallableContract;

export const exportBusinessReportContract = {
  name: 'exportBusinessReport',
  request: z.object({ period: reportPeriodSchema, language: languageSchema }),
  /** `report` has the figures of `csv`, so that the screen can show the same ones. */
  response: z.object({ report: businessReportSchema, csv: z.string() }),
} satisfies CallableContract;
