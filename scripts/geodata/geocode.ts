import { coordinatesSchema, type Coordinates } from '@kapsel/domain/geo';
import { loadGazetteer } from '../../functions/src/geocoding/loadGazetteer';
import { CommandError } from '../shared/CommandError';
import { runCommand } from '../shared/runCommand';

const USAGE = 'Usage: npm run geocode -- <lat,lng>...';
const COORDINATE_PAIR = /^(-?\d+(?:\.\d+)?),\s*(-?\d+(?:\.\d+)?)$/;

function parseCoordinates(argument: string): Coordinates {
  const [, lat, lng] = COORDINATE_PAIR.exec(argument.trim()) ?? [];
  const result = coordinatesSchema.safeParse({
    lat: Number(lat),
    lng: Number(lng),
  });
  if (!result.success) {
    throw new CommandError(
      `"${argument}" is not a <lat,lng> pair such as 52.2394,21.0259.`,
    );
  }
  return result.data;
}

runCommand(async () => {
  const points = process.argv.slice(2).map(parseCoordinates);
  if (points.length === 0) {
    throw new CommandError(USAGE);
  }
  const gazetteer = await loadGazetteer();
  console.log(points.map(point => gazetteer.getAddressLabel(point)).join('\n'));
});
