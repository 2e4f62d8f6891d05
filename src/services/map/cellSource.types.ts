import type { CellCount } from '@kapsel/domain/mapQuery';
import type { Observer, Unsubscribe } from '../subscription.service';

/** The documents of one map layer. Each call is one query of at most `QUERY_LIMIT`. */
export interface CellSource<Pin> {
  /** `cells` have one precision. */
  subscribeToCells(
    cells: readonly string[],
    observer: Observer<Pin[]>,
  ): Unsubscribe;
  countCell(cell: string, now: number): Promise<CellCount>;
}
