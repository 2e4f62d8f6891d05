import { DomainError } from '@kapsel/domain/common';
import { PHOTO_MAX_BYTES, PHOTO_MAX_DIMENSION } from '@kapsel/domain/packages';

// Below Firestore's document limit of 1 MiB.
export const STORED_PHOTO_MAX_BYTES = 700_000;

// Checked against the header, before any pixel is decoded.
const MAX_INPUT_PIXEL_COUNT = 52_000_000;

const ACCEPTED_LOADERS = [
  'VipsForeignLoadJpegBuffer',
  'VipsForeignLoadPngBuffer',
  'VipsForeignLoadWebpBuffer',
];

// Tried in order. The last one fits even an image of pure noise.
const ENCODINGS = [
  { dimension: PHOTO_MAX_DIMENSION, quality: 80 },
  { dimension: PHOTO_MAX_DIMENSION, quality: 55 },
  { dimension: PHOTO_MAX_DIMENSION / 2, quality: 55 },
];

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // Uploads never reach the parsers of other formats, such as SVG.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ACCEPTED_LOADERS });
  return sharp;
}

/** Re-encodes an upload as an upright JPEG without metadata. */
export async function encodePhoto(photoBase64: string): Promise<Buffer> {
  const input = Buffer.from(photoBase64, 'base64');
  if (input.length === 0 || input.length > PHOTO_MAX_BYTES) {
    throw new DomainError(
      'photo_invalid',
      `The photo has ${input.length} bytes; expected 1 to ${PHOTO_MAX_BYTES}.`,
    );
  }
  const sharp = await loadSharp();
  for (const { dimension, quality } of ENCODINGS) {
    const jpeg = await sharp(input, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
      .autoOrient()
      .resize(dimension, dimension, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer()
      .catch((error: Error) => {
        throw new DomainError('photo_invalid', error.message);
      });
    if (jpeg.length <= STORED_PHOTO_MAX_BYTES) {
      return jpeg;
    }
  }
  throw new DomainError(
    'photo_invalid',
    `The encoded photo exceeds ${STORED_PHOTO_MAX_BYTES} bytes.`,
  );
}
