import { seedAccounts } from './accounts.seed';
import { seedAlerts } from './alerts.seed';
import { seedInboxes } from './inboxes.seed';
import { seedInspectorates } from './inspectorates.seed';
import { seedMachines } from './machines.seed';
import { seedMessages } from './messages.seed';
import { seedModeration } from './moderation.seed';
import { seedPackages } from './packages.seed';
import { seedProducts } from './products.seed';
import { seedReturns } from './returns.seed';

/** Every seed, in the order in which they run. */
export const SEEDS: Record<string, (now: number) => Promise<void>> = {
  accounts: seedAccounts,
  packages: seedPackages,
  machines: seedMachines,
  returns: seedReturns,
  products: seedProducts,
  inspectorates: seedInspectorates,
  messages: seedMessages,
  alerts: seedAlerts,
  moderation: seedModeration,
  // Last, because every other seed can send notifications.
  inboxes: seedInboxes,
};
