import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const LOGO_SVG = readFileSync(
  path.resolve(__dirname, '../../assets/images/logo.svg'),
  'utf8',
);
const HEX_COLOR = /#[0-9a-f]{6}\b/gi;

export interface LogoStyle {
  color: string;
  /** The logo's width as a fraction of the image's width. */
  logoScale: number;
  /** `cornerRadius` is a fraction of the image's width. */
  background?: { color: string; cornerRadius: number };
}

/** Renders the logo in one colour, centred on a square PNG of `size` pixels. */
export function renderLogo(
  size: number,
  { color, logoScale, background }: LogoStyle,
): Promise<Buffer> {
  const logoSize = size * logoScale;
  const offset = (size - logoSize) / 2;
  const logo = LOGO_SVG.replace(HEX_COLOR, color).replace(
    '<svg',
    `<svg x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}"`,
  );
  const backgroundRect = background
    ? `<rect width="${size}" height="${size}" rx="${size * background.cornerRadius}" fill="${background.color}"/>`
    : '';
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${backgroundRect}${logo}</svg>`,
    ),
  );

  // The App Store rejects an icon that has an alpha channel.
  const isOpaque = background?.cornerRadius === 0;
  return (isOpaque ? image.removeAlpha() : image).png().toBuffer();
}
