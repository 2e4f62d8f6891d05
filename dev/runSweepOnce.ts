import { runFinalPasses } from '../functions/src/account/runFinalPasses';
import { runNotificationRetry } from '../functions/src/notifications/outbox';
import { runMailFallback } from '../functions/src/notifications/runMailFallback';
import { createServerContext } from '../functions/src/runtime/createServerContext';
import { runSweep } from '../functions/src/sweep/runSweep';
import { runCommand } from '../scripts/shared/runCommand';
import { connectToDevServices } from './environment/devSettings';
import { isSweepPaused } from './seed/sweepPause';

runCommand(async () => {
  connectToDevServices();
  if (await isSweepPaused()) {
    return 0;
  }
  await runSweep(createServerContext());
  await runNotificationRetry(createServerContext());
  await runMailFallback(createServerContext());
  await runFinalPasses(createServerContext());
  return 0;
});
