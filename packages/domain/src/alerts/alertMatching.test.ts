import { getDistanceMeters, getGeohashCells } from '../geo';
import { getAlertDay, isInQuietHours, listAlertCells } from './alertMatching';
import {
  ALERT_RADII_METERS,
  DEFAULT_ALERT_SETTINGS,
  DEFAULT_QUIET_HOURS,
} from './alertSubscription';

test.each([
  ['2027-01-12T20:59:00Z', false],
  ['2027-01-12T21:00:00Z', true],
  ['2027-01-13T05:59:00Z', true],
  ['2027-01-13T06:00:00Z', false],
  ['2027-07-12T20:00:00Z', true],
  ['2027-07-13T05:00:00Z', false],
])('22:00 to 7:00 Polish time contains %s: %s', (time, isQuiet) => {
  expect(isInQuietHours(DEFAULT_QUIET_HOURS, Date.parse(time))).toBe(isQuiet);
});

test('the alert day changes at Polish midnight', () => {
  expect(getAlertDay(Date.parse('2027-01-12T22:59:00Z'))).toBe('2027-01-12');
  expect(getAlertDay(Date.parse('2027-01-12T23:00:00Z'))).toBe('2027-01-13');
});

test.each(ALERT_RADII_METERS)(
  'the cells cover every point within %i m',
  radiusMeters => {
    const center = { lat: 54.3521, lng: 18.6464 };
    const cells = new Set(
      listAlertCells({ ...DEFAULT_ALERT_SETTINGS, center, radiusMeters }),
    );
    const offsets = Array.from(
      { length: 81 },
      (_, index) => ((index - 40) * radiusMeters) / 2_400_000,
    );
    const points = offsets
      .flatMap(latOffset =>
        offsets.map(lngOffset => ({
          lat: center.lat + latOffset,
          lng: center.lng + lngOffset,
        })),
      )
      .filter(point => getDistanceMeters(center, point) <= radiusMeters);

    expect(points.length).toBeGreaterThan(1000);
    expect(
      points.filter(point => !cells.has(getGeohashCells(point).geohash6)),
    ).toEqual([]);
  },
);
