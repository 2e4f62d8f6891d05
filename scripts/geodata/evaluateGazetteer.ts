import { parseArgs } from 'node:util';
import { CommandError } from '../shared/CommandError';
import { runCommand } from '../shared/runCommand';
import { addPositionError } from './evaluation/addPositionError';
import { COVERED_CITIES, scoreAddresses } from './evaluation/scoreAddresses';
import {
  withHeldOutGazetteer,
  type AddressSamples,
} from './evaluation/withHeldOutGazetteer';
import type { SourcePoint } from './pointStore';

const USAGE = 'Usage: npm run geodata:evaluate -- <directory> [--seed <text>]';
const POSITION_ERRORS_METERS = [0, 5, 10];

function printScores(
  directory: string,
  { heldOut, included }: AddressSamples,
): void {
  const getRightPercent = (addresses: SourcePoint[], errorMeters: number) =>
    scoreAddresses(directory, addPositionError(addresses, errorMeters)).find(
      ({ group }) => group === COVERED_CITIES,
    )?.rightPercent;

  console.log('Held-out addresses at their exact position:');
  console.table(scoreAddresses(directory, heldOut));
  console.log('The right street in the covered cities, by position error:');
  console.table(
    POSITION_ERRORS_METERS.map(errorMeters => ({
      errorMeters,
      heldOutPercent: getRightPercent(heldOut, errorMeters),
      includedPercent: getRightPercent(included, errorMeters),
    })),
  );
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { seed: { type: 'string', default: '1' } },
  });
  const [sourceDirectory] = positionals;
  if (!sourceDirectory) {
    throw new CommandError(USAGE);
  }
  await withHeldOutGazetteer(sourceDirectory, values.seed, printScores);
});
