import type { Coordinates } from '@kapsel/domain/geo';
import type { Cell } from './data/gazetteerData.types';
import { findNearestWall } from './nearestWall';
import { getPlotFeatures, type PlotFeatures } from './plotFeatures';
import { getPlotProbabilities, PLOT_WEIGHTS } from './plotModel';
import type { Candidate } from './streetCandidates';
import { HOUSE_RADIUS_METERS } from './streetCost';
import { isWithin, type StreetEvidence } from './streetEvidence';

/** A street contends when it costs less than this many times the lowest cost. */
const CONTENDER_COST_RATIO = 6;
/** The standard deviation of a phone's position. */
const LOCATION_ERROR_METERS = 9;

export interface Contender {
  street: StreetEvidence;
  features: PlotFeatures;
}

function isStrayAddress({ addresses, samples }: StreetEvidence): boolean {
  return samples.length === 0 && addresses.length === 1;
}

/** From 0 to 1, where the point is on an address point of the street. */
function getKnownHouseScore({ nearestAddress }: StreetEvidence): number {
  const deviation =
    (nearestAddress?.distance ?? Infinity) / LOCATION_ERROR_METERS;
  return Math.exp(-(deviation ** 2) / 2);
}

/**
 * The streets that cost about as much as the first of `candidates`, which must
 * be sorted by cost. Empty when `center` is not at a corner.
 */
export function listContenders(
  cell: Cell,
  center: Coordinates,
  candidates: readonly Candidate[],
): Contender[] {
  const [best] = candidates;
  if (!best || isWithin(best.street.nearestAddress, HOUSE_RADIUS_METERS)) {
    return [];
  }
  const contenders = candidates
    .filter(({ cost }) => cost < CONTENDER_COST_RATIO * best.cost)
    .filter(other => other === best || !isStrayAddress(other.street));
  if (contenders.length < 2) {
    return [];
  }
  const surroundings = {
    cell,
    streets: candidates.map(({ street }) => street),
    wall: findNearestWall(cell.wallTiles, center),
  };
  return contenders.map(contender => ({
    street: contender.street,
    features: getPlotFeatures(contender, surroundings),
  }));
}

/** Returns null when `contenders` is empty. */
export function chooseContender(
  contenders: readonly Contender[],
): StreetEvidence | null {
  const plotProbabilities = getPlotProbabilities(
    contenders.map(({ features }) => features),
    PLOT_WEIGHTS,
  );
  // The point is either a plot that the data lacks or a known house, located imprecisely.
  const scores = contenders.map(
    ({ street }, index) =>
      plotProbabilities[index]! + getKnownHouseScore(street),
  );
  return contenders[scores.indexOf(Math.max(...scores))]?.street ?? null;
}
