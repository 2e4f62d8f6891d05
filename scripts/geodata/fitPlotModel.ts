import { parseArgs } from 'node:util';
import { createCellCache } from '../../functions/src/geocoding/data/cellCache';
import { readManifest } from '../../functions/src/geocoding/data/dataFiles';
import { CommandError } from '../shared/CommandError';
import { runCommand } from '../shared/runCommand';
import { addPositionError } from './evaluation/addPositionError';
import { withHeldOutGazetteer } from './evaluation/withHeldOutGazetteer';
import { fitWeights, type Corner } from './fitting/fitWeights';
import { listCorners } from './fitting/listCorners';

const USAGE = 'Usage: npm run geodata:fit -- <directory> [--seed <text>]...';
/** Exact positions alone would overrate `frontage`, which a GPS position blurs. */
const POSITION_ERROR_METERS = 3;

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      seed: { type: 'string', multiple: true, default: ['1', '2', '3'] },
    },
  });
  const [sourceDirectory] = positionals;
  if (!sourceDirectory) {
    throw new CommandError(USAGE);
  }

  let corners: Corner[] = [];
  for (const seed of values.seed) {
    corners = corners.concat(
      await withHeldOutGazetteer(
        sourceDirectory,
        seed,
        (directory, { heldOut }) =>
          listCorners(
            createCellCache(directory, readManifest(directory).cellIds),
            [...heldOut, ...addPositionError(heldOut, POSITION_ERROR_METERS)],
          ),
      ),
    );
  }
  if (corners.length === 0) {
    throw new CommandError(
      `${sourceDirectory} has no held-out address at a corner in a dense square.`,
    );
  }

  console.log(`PLOT_WEIGHTS for plotModel.ts, from ${corners.length} corners:`);
  for (const [name, weight] of Object.entries(fitWeights(corners))) {
    console.log(`  ${name}: ${Number(weight.toFixed(2))},`);
  }
});
