import { HOUR_MS } from '@kapsel/domain/common';
import { screen } from '@testing-library/react-native';
import { buildPackageListing } from '../../../test/factories/buildPackage';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { PickupLegRow } from './PickupLegRow';

const NOON = Date.parse('2027-01-11T12:00:00+01:00');

test.each([
  ['after the deadline', { deadline: NOON - 1 }, /may miss this deadline/],
  [
    'outside the pickup hours',
    { pickupHours: { fromMinute: 18 * 60, toMinute: 20 * 60 } },
    /outside the pickup hours/,
  ],
])('warns of an arrival %s', (_description, stopFields, expectedText) => {
  const destination = {
    listing: buildPackageListing(),
    details: null,
    deadline: NOON + HOUR_MS,
    pickupHours: null,
    ...stopFields,
  };
  const leg = { destination, distanceMeters: 300, arrivalAt: NOON };

  renderWithProviders(<PickupLegRow leg={leg} index={0} now={NOON} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
