import type { TileStore } from '../../../src/device/tileStore/tileStore.types';

/** The preview's map reads the archives directly, so nothing is unpacked. */
export const previewTileStore: TileStore = {
  install: () => Promise.resolve(),
};
