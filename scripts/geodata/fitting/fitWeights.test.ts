import {
  FEATURE_NAMES,
  getPlotProbabilities,
} from '../../../functions/src/geocoding/plotModel';
import { fitWeights } from './fitWeights';

const ZERO_FEATURES = Object.fromEntries(FEATURE_NAMES.map(name => [name, 0]));
const STREETS = [{ ...ZERO_FEATURES, frontage: 1 }, ZERO_FEATURES];

test('a street that is right at 3 of 4 corners gets a probability of 0.75', () => {
  const weights = fitWeights(
    [0, 0, 0, 1].map(expectedIndex => ({ streets: STREETS, expectedIndex })),
  );
  expect(getPlotProbabilities(STREETS, weights)[0]).toBeCloseTo(0.75);
});
