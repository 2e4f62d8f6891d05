import { seedAccounts } from './accounts.seed';
import { seedPackages } from './packages.seed';

/** Every seed, in the order in which they run. */
export const SEEDS: Record<string, (now: number) => Promise<void>> = {
  accounts: seedAccounts,
  packages: seedPackages,
};
