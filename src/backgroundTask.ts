import type { StoreDependencies } from './store/store.types';

export async function runBackgroundTask(
  _dependencies: StoreDependencies,
): Promise<void> {}
