import { XMLValidator } from 'fast-xml-parser';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { z } from 'zod';

const LANGUAGES = ['en', 'pl'];
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function createListSchema(requiredItem: string) {
  return z
    .array(z.string())
    .refine(items => items.includes(requiredItem), `lacks ${requiredItem}`);
}

const PLIST_SCHEMAS = {
  'Info.plist': z.object({
    ...Object.fromEntries(USAGE_KEYS.map(key => [key, z.string().min(1)])),
    BGTaskSchedulerPermittedIdentifiers: createListSchema(
      'com.transistorsoft.fetch',
    ),
    CFBundleURLTypes: z.tuple([
      z.object({ CFBundleURLSchemes: createListSchema('kapsel') }),
    ]),
    NSAppTransportSecurity: z.object({
      NSAllowsArbitraryLoads: z.literal(false),
    }),
    UIAppFonts: createListSchema('Ionicons.ttf'),
    UIApplicationSceneManifest: z.object({}),
    UIBackgroundModes: createListSchema('fetch'),
    UILaunchStoryboardName: z.literal('BootSplash'),
  }),
  'PrivacyInfo.xcprivacy': z.object({
    NSPrivacyAccessedAPITypes: z.array(z.object({})).min(1),
    NSPrivacyCollectedDataTypes: z.array(z.object({})).min(1),
    NSPrivacyTracking: z.literal(false),
  }),
};

function findMissingImages(catalogDirectory: string): string[] {
  return readdirSync(catalogDirectory)
    .filter(name => name.endsWith('set'))
    .flatMap(setName => {
      const { images = [] }: { images?: { filename: string }[] } = JSON.parse(
        readFileSync(`${catalogDirectory}/${setName}/Contents.json`, 'utf8'),
      );
      return images.map(({ filename }) => `${setName}/${filename}`);
    })
    .filter(image => !existsSync(path.join(catalogDirectory, image)));
}

export function findIosResourceProblems(projectRoot: string): string[] {
  const appDirectory = path.join(projectRoot, 'ios/Kapsel');
  const readText = (file: string) =>
    readFileSync(path.join(appDirectory, file), 'utf8');

  const plistProblems = Object.entries(PLIST_SCHEMAS).flatMap(
    ([file, schema]) =>
      schema
        .safeParse(plist.parse(readText(file)))
        .error?.issues.map(
          issue => `${file} ${issue.path.join('.')}: ${issue.message}`,
        ) ?? [],
  );
  const translationProblems = LANGUAGES.flatMap(language => {
    const file = `${language}.lproj/InfoPlist.strings`;
    return USAGE_KEYS.filter(key => !readText(file).includes(`"${key}" =`)).map(
      key => `${file} lacks ${key}`,
    );
  });
  const isStoryboardValid =
    XMLValidator.validate(readText('BootSplash.storyboard')) === true;

  return [
    ...plistProblems,
    ...translationProblems,
    ...findMissingImages(path.join(appDirectory, 'Images.xcassets')).map(
      image => `Images.xcassets lacks ${image}`,
    ),
    ...(isStoryboardValid ? [] : ['BootSplash.storyboard is not well-formed']),
  ];
}
