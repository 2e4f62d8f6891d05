import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { palettes } from '../../src/libs/theme/palettes';
import { renderLogo, type LogoStyle } from './renderLogo';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Kapsel/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const { accent, action, onAction } = palettes.light;
const SPLASH_LOGO_POINTS = 120;
// Android 12 sizes the splash icon at 288 dp and masks it to a 192 dp circle.
const ANDROID_SPLASH_POINTS = 288;

const storeIcon: LogoStyle = {
  color: action,
  logoScale: 0.72,
  background: { color: onAction, cornerRadius: 0 },
};

interface AndroidImage {
  type: 'drawable' | 'mipmap';
  name: string;
  points: number;
  style: LogoStyle;
}

const ANDROID_IMAGES: AndroidImage[] = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    points: 48,
    style: { ...storeIcon, background: { color: onAction, cornerRadius: 0.2 } },
  },
  {
    // The adaptive icon's foreground and monochrome layer. A launcher shows the
    // central 72 dp of the 108.
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    points: 108,
    style: { color: action, logoScale: (storeIcon.logoScale * 72) / 108 },
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    points: 24,
    style: { color: '#FFFFFF', logoScale: 0.92 },
  },
  {
    type: 'drawable',
    name: 'bootsplash_logo',
    points: ANDROID_SPLASH_POINTS,
    style: {
      color: accent,
      logoScale: SPLASH_LOGO_POINTS / ANDROID_SPLASH_POINTS,
    },
  },
];

async function writeImage(file: string, size: number, style: LogoStyle) {
  const filePath = path.resolve(__dirname, '../..', file);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await renderLogo(size, style));
}

async function buildIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const { type, name, points, style } of ANDROID_IMAGES) {
      const file = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
      await writeImage(file, points * scale, style);
    }
  }

  await writeImage(
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    1024,
    storeIcon,
  );
  for (const scale of [2, 3]) {
    await writeImage(
      `${IOS_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`,
      SPLASH_LOGO_POINTS * scale,
      { color: accent, logoScale: 1 },
    );
  }
  console.log(`Wrote the icons to ${ANDROID_RESOURCES} and ${IOS_ASSETS}.`);
}

buildIcons();
