import type { PlotFeatures } from '../../../functions/src/geocoding/plotFeatures';
import {
  FEATURE_NAMES,
  getPlotProbabilities,
  type PlotWeights,
} from '../../../functions/src/geocoding/plotModel';

const ITERATION_COUNT = 300;
const LEARNING_RATE = 0.5;
const MOMENTUM = 0.95;

/** A point at which several streets contend. */
export interface Corner {
  streets: PlotFeatures[];
  /** The index in `streets` of the point's true street. */
  expectedIndex: number;
}

function createZeroWeights(): PlotWeights {
  return Object.fromEntries(
    FEATURE_NAMES.map(name => [name, 0]),
  ) as PlotWeights;
}

/** The gradient of the mean negative log-likelihood of the true streets. */
function getGradient(
  corners: readonly Corner[],
  weights: PlotWeights,
): PlotWeights {
  const gradient = createZeroWeights();
  for (const { streets, expectedIndex } of corners) {
    getPlotProbabilities(streets, weights).forEach((probability, index) => {
      const residual = Number(index === expectedIndex) - probability;
      for (const name of FEATURE_NAMES) {
        gradient[name] += (residual * streets[index]![name]) / corners.length;
      }
    });
  }
  return gradient;
}

/** Maximum likelihood, by gradient descent with momentum. */
export function fitWeights(corners: readonly Corner[]): PlotWeights {
  const weights = createZeroWeights();
  const velocity = createZeroWeights();
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const gradient = getGradient(corners, weights);
    for (const name of FEATURE_NAMES) {
      velocity[name] =
        MOMENTUM * velocity[name] - LEARNING_RATE * gradient[name];
      weights[name] += velocity[name];
    }
  }
  return weights;
}
