import type { PlotFeatures } from './plotFeatures';

export type PlotWeights = Record<keyof PlotFeatures, number>;

/**
 * The output of `npm run geodata:fit` (see docs/gazetteer.md). A positive
 * weight means that a larger value makes the street less likely.
 */
export const PLOT_WEIGHTS: PlotWeights = {
  streetCost: 0.99,
  lineDistance: -0.16,
  lineRank: 0.37,
  houseDistance: -0.51,
  distanceProduct: 0.79,
  isEstate: -1.77,
  secondHouseDistance: 0.5,
  houseSpacing: -0.42,
  vacancyDistance: 0.87,
  gapDensity: -0.31,
  letterGapDensity: -0.77,
  setbackDifference: 0.27,
  excessSetback: 0.61,
  precedesFirstHouse: -0.48,
  obstruction: 1.11,
  frontage: -1.52,
};

export const FEATURE_NAMES = Object.keys(PLOT_WEIGHTS) as (keyof PlotWeights)[];

/** A conditional logit: for each street, the probability that the point is a plot of it that the data lacks. */
export function getPlotProbabilities(
  streets: readonly PlotFeatures[],
  weights: PlotWeights,
): number[] {
  const likelihoods = streets.map(features =>
    Math.exp(
      -FEATURE_NAMES.reduce(
        (sum, name) => sum + weights[name] * features[name],
        0,
      ),
    ),
  );
  const total = likelihoods.reduce((sum, likelihood) => sum + likelihood, 0);
  return likelihoods.map(likelihood => likelihood / total);
}
