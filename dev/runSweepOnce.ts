import { runFinalPasses } from '../functions/src/account/runFinalPasses';
import { runMailFallback } from '../functions/src/notifications/runMailFallback';
import { createServerContext } from '../functions/src/runtime/createServerContext';
import { runSweep } from '../functions/src/sweep/runSweep';
import { connectToDevServices } from './environment/devSettings';
import { runCommand } from './environment/runCommand';

runCommand(async () => {
  connectToDevServices();
  await runSweep(createServerContext());
  await runMailFallback(createServerContext());
  await runFinalPasses(createServerContext());
  return 0;
});
