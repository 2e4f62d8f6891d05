import { type ContainerCounts, mapCounts } from '@kapsel/domain/containers';

/** The signed difference that turns `base` into `counts`. */
export function getCorrection(
  base: ContainerCounts,
  counts: ContainerCounts,
): ContainerCounts {
  return mapCounts(key => counts[key] - base[key]);
}

export function addCorrection(
  base: ContainerCounts,
  correction: ContainerCounts,
): ContainerCounts {
  return mapCounts(key => Math.max(base[key] + correction[key], 0));
}
