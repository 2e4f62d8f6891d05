export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Resolves to a base64 JPEG whose longer side is at most `maxDimension`
   * pixels, or to null when the user cancels. The `camera` source requires the
   * camera permission, and rejects on a phone without a camera.
   */
  pickPhoto(source: PhotoSource, maxDimension: number): Promise<string | null>;
}
