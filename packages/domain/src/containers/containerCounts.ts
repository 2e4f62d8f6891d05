import { z } from 'zod';

export const CONTAINER_CLASSES = ['plastic050', 'can050', 'glass100'] as const;

export type ContainerClass = (typeof CONTAINER_CLASSES)[number];
export type ContainerCounts = Record<ContainerClass, number>;

export const MAX_CONTAINER_COUNT = 2000;

export const DEPOSIT_PLN: Record<ContainerClass, number> = {
  plastic050: 0.5,
  can050: 0.5,
  glass100: 1,
};

export const WEIGHT_GRAMS: Record<ContainerClass, number> = {
  plastic050: 30,
  can050: 15,
  glass100: 350,
};

export const EMPTY_COUNTS: ContainerCounts = {
  plastic050: 0,
  can050: 0,
  glass100: 0,
};

function sumByClass(getTerm: (containerClass: ContainerClass) => number) {
  return CONTAINER_CLASSES.reduce((sum, key) => sum + getTerm(key), 0);
}

export function getTotalCount(counts: ContainerCounts): number {
  return sumByClass(key => counts[key]);
}

export function getDepositValue(counts: ContainerCounts): number {
  return sumByClass(key => counts[key] * DEPOSIT_PLN[key]);
}

export function getWeightGrams(counts: ContainerCounts): number {
  return sumByClass(key => counts[key] * WEIGHT_GRAMS[key]);
}

export function mapCounts(
  getCount: (containerClass: ContainerClass) => number,
): ContainerCounts {
  return {
    plastic050: getCount('plastic050'),
    can050: getCount('can050'),
    glass100: getCount('glass100'),
  };
}

export function sumCounts(list: readonly ContainerCounts[]): ContainerCounts {
  return mapCounts(key => list.reduce((sum, counts) => sum + counts[key], 0));
}

const countSchema = z.number().int().nonnegative();

/** Counts of any size, such as a period's totals. */
export const containerCountsSchema = z.object({
  plastic050: countSchema,
  can050: countSchema,
  glass100: countSchema,
});

/** The counts of one package. */
export const packageCountsSchema = containerCountsSchema
  .refine(counts => getTotalCount(counts) >= 1, 'no_containers')
  .refine(
    counts => getTotalCount(counts) <= MAX_CONTAINER_COUNT,
    'too_many_containers',
  );
