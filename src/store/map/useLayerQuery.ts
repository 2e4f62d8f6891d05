import type { Failure } from '@kapsel/domain/common';
import type { CellCount, QueryPlan } from '@kapsel/domain/mapQuery';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useAppSelector } from '../hooks';
import { type MapLayer, type PinByLayer, selectLayers } from './map.slice';
import { useLayerLoader } from './MapDataProvider';

export interface LayerQuery<Pin> {
  /** Every stored pin of the layer, cached ones and other cells' included. */
  pinsById: Readonly<Record<string, Pin>>;
  counts: CellCount[];
  /** True once every cell of the plan has an answer. */
  isComplete: boolean;
  isTruncated: boolean;
  isLoading: boolean;
  /** Why the answer is incomplete. */
  failure: Failure | null;
  retry(): void;
}

const OFFLINE_FAILURE: Failure = { code: 'offline' };

/** Runs `plan` while mounted. Each change of `now` refreshes the counts that are stale. */
export function useLayerQuery<Layer extends MapLayer>(
  layer: Layer,
  plan: QueryPlan,
  now: number,
): LayerQuery<PinByLayer[Layer]> {
  const loader = useLayerLoader(layer);
  const isOnline = useIsOnline();
  const { pinsById, statusByCell, countsByCell, failure } = useAppSelector(
    state => selectLayers(state)[layer],
  );
  const isCounting = plan.mode === 'counts';
  const cellsKey = plan.cells.join();
  const cells = useMemo(() => cellsKey.split(',').filter(Boolean), [cellsKey]);

  useEffect(() => {
    if (!isCounting) {
      return loader.watchCells(cells);
    }
  }, [loader, isCounting, cells]);

  const refreshCounts = useEffectEvent(() =>
    loader.refreshCounts(cells, countsByCell),
  );
  useEffect(() => {
    if (isCounting && isOnline) {
      refreshCounts();
    }
  }, [isCounting, isOnline, cells, now]);

  const counts = useMemo(
    () => (isCounting ? cells.flatMap(cell => countsByCell[cell] ?? []) : []),
    [isCounting, cells, countsByCell],
  );
  const isComplete = cells.every(
    cell => cell in (isCounting ? countsByCell : statusByCell),
  );
  const currentFailure = isOnline ? failure : OFFLINE_FAILURE;

  return {
    pinsById,
    counts,
    isComplete,
    isTruncated: cells.some(cell => statusByCell[cell] === 'truncated'),
    isLoading: !isComplete && !currentFailure,
    failure: isComplete ? null : currentFailure,
    retry: () =>
      isCounting ? loader.refreshCounts(cells, countsByCell) : loader.retry(),
  };
}
