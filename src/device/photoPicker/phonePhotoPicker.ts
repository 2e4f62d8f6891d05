import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  ImageManipulator,
  type ImageResult,
  SaveFormat,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker, PhotoSource } from './photoPicker.types';

const JPEG_QUALITY = 0.8;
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

/** Writes an upright JPEG without metadata, whatever the format of the file at `uri`. */
async function saveResizedPhoto(
  uri: string,
  maxDimension: number,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // Unlike the picker's, these dimensions include the EXIF rotation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxDimension) {
    context.resize(
      width > height ? { width: maxDimension } : { height: maxDimension },
    );
  }
  const resized = await context.renderAsync();
  return (
    resized
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      // The bitmaps would otherwise stay in memory until a garbage collection.
      .finally(() =>
        [resized, original, context].forEach(object => object.release()),
      )
  );
}

async function readResizedPhoto(uri: string, maxDimension: number) {
  // The picker's copy still has the photo's EXIF location.
  const resized = await saveResizedPhoto(uri, maxDimension).finally(() =>
    deleteTemporaryFile(uri),
  );
  return readFile(resized.uri, 'base64').finally(() =>
    deleteTemporaryFile(resized.uri),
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
