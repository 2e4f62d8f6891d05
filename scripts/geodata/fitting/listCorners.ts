import { listContenders } from '../../../functions/src/geocoding/cornerLookup';
import type { GetCell } from '../../../functions/src/geocoding/data/cellCache';
import {
  getCellId,
  getSquareId,
} from '../../../functions/src/geocoding/data/cellGrid';
import {
  listAdjacentCandidates,
  listAllCandidates,
} from '../../../functions/src/geocoding/streetCandidates';
import { getOutcome } from '../evaluation/scoreLabels';
import type { SourcePoint } from '../pointStore';
import type { Corner } from './fitWeights';

/** The `addresses` at which their own street contends with others. */
export function listCorners(
  getCell: GetCell,
  addresses: readonly SourcePoint[],
): Corner[] {
  return addresses.flatMap(address => {
    const cell = getCell(getCellId(address));
    if (!address.street || !cell?.denseSquareIds.has(getSquareId(address))) {
      return [];
    }
    const candidates = listAllCandidates(
      cell,
      address,
      listAdjacentCandidates(cell, address),
    );
    const contenders = listContenders(cell, address, candidates);
    const expectedIndex = contenders.findIndex(
      ({ street }) =>
        getOutcome(address, cell.texts[street.streetId]!) === 'right',
    );
    const streets = contenders.map(({ features }) => features);
    return expectedIndex === -1 ? [] : { streets, expectedIndex };
  });
}
