export interface TileStore {
  /**
   * Makes the bundled tile pack readable by the map. `onProgress` receives a
   * fraction from 0 to 1, and is not called when the pack is already installed.
   */
  install(onProgress: (fraction: number) => void): Promise<void>;
}
