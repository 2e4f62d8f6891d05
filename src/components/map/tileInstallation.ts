import type { TileStore } from '../../device/tileStore/tileStore.types';

export type TileInstallationState =
  /** `progress` is null until the store reports that it has to unpack. */
  | { status: 'installing'; progress: number | null }
  | { status: 'installed' }
  | { status: 'failed' };

export interface TileInstallation {
  getState(): TileInstallationState;
  subscribe(listener: () => void): () => void;
  /** Does nothing while an attempt runs, or after one has succeeded. */
  start(onError: (error: unknown) => void): void;
}

function createTileInstallation(tileStore: TileStore): TileInstallation {
  const listeners = new Set<() => void>();
  let state: TileInstallationState = { status: 'installing', progress: null };
  let hasStarted = false;

  function setState(nextState: TileInstallationState) {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start(onError) {
      if (hasStarted && state.status !== 'failed') {
        return;
      }
      hasStarted = true;
      setState({ status: 'installing', progress: null });
      tileStore
        .install(progress => setState({ status: 'installing', progress }))
        .then(
          () => setState({ status: 'installed' }),
          error => {
            setState({ status: 'failed' });
            onError(error);
          },
        );
    },
  };
}

const installationsByStore = new WeakMap<TileStore, TileInstallation>();

/** All maps of the running app share one installation. */
export function getTileInstallation(tileStore: TileStore): TileInstallation {
  const installation =
    installationsByStore.get(tileStore) ?? createTileInstallation(tileStore);
  installationsByStore.set(tileStore, installation);
  return installation;
}
