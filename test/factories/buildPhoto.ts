import sharp from 'sharp';

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export async function buildPhotoBase64(width = 40, height = 30) {
  return (await createImage(width, height).jpeg().toBuffer()).toString(
    'base64',
  );
}
