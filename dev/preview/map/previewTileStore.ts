import type { TileStore } from '../../../src/device/tileStore/tileStore.types';
import type { PhoneController } from '../phoneController';

const SIMULATED_PROGRESS = 0.4;

/** The preview's map reads the archives directly, so the `tiles` setting stands in for unpacking. */
export function createPreviewTileStore(phone: PhoneController): TileStore {
  return {
    install: onProgress =>
      new Promise((resolve, reject) => {
        phone.watchSetting('tiles', tiles => {
          if (tiles === 'installed') {
            resolve();
          } else if (tiles === 'installing') {
            onProgress(SIMULATED_PROGRESS);
          } else {
            reject(new Error('The preview setting tiles is "failing".'));
          }
        });
      }),
  };
}
