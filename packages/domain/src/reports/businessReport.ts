import { z } from 'zod';
import {
  type ContainerCounts,
  containerCountsSchema,
  getDepositValue,
  getWeightGrams,
  sumCounts,
} from '../containers';
import {
  type ReportPeriod,
  reportPeriodSchema,
  splitPeriod,
} from './reportPeriod';

export interface Pickup {
  packageId: string;
  /** The day of the pickup in Poland, written `YYYY-MM-DD`. */
  date: string;
  areaLabel: string;
  counts: ContainerCounts;
  isCompleted: boolean;
}

export const businessReportSchema = z.object({
  period: reportPeriodSchema,
  counts: containerCountsSchema,
  estValue: z.number(),
  weightGrams: z.number(),
  pickupCount: z.number(),
  /** Pickups in the period that are not completed yet. No figure includes them. */
  pendingPickupCount: z.number(),
  buckets: z.array(
    z.object({ period: reportPeriodSchema, estValue: z.number() }),
  ),
});

export type BusinessReport = z.infer<typeof businessReportSchema>;

function sumPickups(pickups: readonly Pickup[]): ContainerCounts {
  return sumCounts(pickups.map(pickup => pickup.counts));
}

export function summarizePickups(
  period: ReportPeriod,
  pickups: readonly Pickup[],
): BusinessReport {
  const completed = pickups.filter(pickup => pickup.isCompleted);
  const counts = sumPickups(completed);
  return {
    period,
    counts,
    estValue: getDepositValue(counts),
    weightGrams: getWeightGrams(counts),
    pickupCount: completed.length,
    pendingPickupCount: pickups.length - completed.length,
    buckets: splitPeriod(period).map(bucket => {
      const bucketPickups = completed.filter(
        ({ date }) => date >= bucket.from && date <= bucket.to,
      );
      return {
        period: bucket,
        estValue: getDepositValue(sumPickups(bucketPickups)),
      };
    }),
  };
}
