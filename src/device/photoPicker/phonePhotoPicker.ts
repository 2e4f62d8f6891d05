import ImageResizer from '@bam.tech/react-native-image-resizer';
import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker, PhotoSource } from './photoPicker.types';

const JPEG_QUALITY = 80;
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;
const IOS_DISMISSAL_MS = 700;

async function pickPhotoUri(source: PhotoSource): Promise<string | null> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { errorCode, errorMessage, assets } = await launchPicker({
    mediaType: 'photo',
  });
  if (errorCode) {
    throw new Error(`The picker failed with ${errorCode}: ${errorMessage}`);
  }
  return assets?.[0]?.uri ?? null;
}

/** Deletes a temporary file. The system purges any that cannot be deleted. */
async function deleteTemporaryFile(path: string): Promise<void> {
  await unlink(path).catch(() => undefined);
}

async function readResizedPhoto(uri: string, maxDimension: number) {
  // The picker's copy still has the photo's EXIF location.
  const resized = await ImageResizer.createResizedImage(
    uri,
    maxDimension,
    maxDimension,
    'JPEG',
    JPEG_QUALITY,
    ROTATION_DEGREES,
    DEFAULT_OUTPUT_DIRECTORY,
    KEEPS_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  ).finally(() => deleteTemporaryFile(uri));

  return readFile(resized.path, 'base64').finally(() =>
    deleteTemporaryFile(resized.path),
  );
}

/**
 * The iOS library picker reports its result while it is still closing, and has
 * no later event. A `Modal` that unmounts during that animation is never dismissed.
 */
async function waitForPickerDismissal(source: PhotoSource): Promise<void> {
  if (Platform.OS === 'ios' && source === 'library') {
    await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_MS));
  }
}

export const phonePhotoPicker: PhotoPicker = {
  async pickPhoto(source, maxDimension) {
    const uri = await pickPhotoUri(source);
    if (uri === null) {
      return null;
    }
    const [jpegBase64] = await Promise.all([
      readResizedPhoto(uri, maxDimension),
      waitForPickerDismissal(source),
    ]);
    return jpegBase64;
  },
};
