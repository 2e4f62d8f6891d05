import path from 'node:path';
import sharp from 'sharp';

export async function drawDemoPhoto(): Promise<string> {
  const jpeg = await sharp(path.join(__dirname, 'demoPhoto.svg'))
    .jpeg()
    .toBuffer();
  return jpeg.toString('base64');
}
