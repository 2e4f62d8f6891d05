import { connectToDevServices } from '../environment/devSettings';
import { runCommand } from '../../scripts/shared/runCommand';
import { CommandError } from '../../scripts/shared/CommandError';
import { SEEDS } from './seeds';
import { runWithSweepPaused } from './sweepPause';

// Adds demo data to the emulators of `npm run dev`: the named seeds, or all.
runCommand(async () => {
  connectToDevServices();
  const requestedNames = process.argv.slice(2);
  const names = requestedNames.length > 0 ? requestedNames : Object.keys(SEEDS);
  let exitCode = 0;

  for (const name of names) {
    const seed = SEEDS[name];
    if (!seed) {
      throw new CommandError(
        `Unknown seed "${name}". Seeds: ${Object.keys(SEEDS).join(', ')}.`,
      );
    }
    await runWithSweepPaused(() => seed(Date.now())).catch(error => {
      console.error(`Seed "${name}" failed:`, error);
      exitCode = 1;
    });
  }
  return exitCode;
});
