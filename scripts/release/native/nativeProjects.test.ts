import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from '../projectRoot';
import { findAndroidProblems } from './findAndroidProblems';
import { findEntryProblems } from './findEntryProblems';
import { findIosResourceProblems } from './findIosResourceProblems';
import { findLibraryProblems } from './findLibraryProblems';
import { findXcodeProblems } from './findXcodeProblems';

const COPIED_PATHS = [
  'android/app/src',
  'android/build.gradle',
  'app.json',
  'dev/phone',
  'index.js',
  'ios/Kapsel',
  'ios/Kapsel.xcodeproj',
  'node_modules/expo/ios/AppDelegates',
  'node_modules/react-native-maps/android/build.gradle',
];

let root;

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'kapsel-native-'));
  mkdirSync(path.join(root, 'assets/tiles'), { recursive: true });
  for (const copiedPath of COPIED_PATHS) {
    cpSync(path.join(PROJECT_ROOT, copiedPath), path.join(root, copiedPath), {
      recursive: true,
    });
  }
});

afterEach(() => rmSync(root, { recursive: true }));

function replaceInFile(file, searchText, replacement) {
  const filePath = path.join(root, file);
  const text = readFileSync(filePath, 'utf8');
  writeFileSync(filePath, text.replace(searchText, replacement));
}

test('reports a missing Android permission', () => {
  replaceInFile('android/app/src/main/AndroidManifest.xml', '.CAMERA', '.NFC');

  expect(findAndroidProblems(root)).toEqual([
    'AndroidManifest.xml lacks the permission CAMERA',
  ]);
});

test('reports a missing Android resource', () => {
  rmSync(`${root}/android/app/src/main/res/xml`, { recursive: true });

  expect(findAndroidProblems(root)).toEqual([
    'The Android resource xml/data_extraction_rules is missing',
  ]);
});

test('reports a missing file that the Xcode project references', () => {
  rmSync(`${root}/ios/Kapsel/AppDelegate.swift`);

  expect(findXcodeProblems(root)).toEqual([
    'project.pbxproj names the missing Kapsel/AppDelegate.swift',
  ]);
});

test('reports a staging scheme that builds the production app', () => {
  replaceInFile(
    'ios/Kapsel.xcodeproj/xcshareddata/xcschemes/Kapsel-Staging.xcscheme',
    '"Release-Staging"',
    '"Release"',
  );

  expect(findXcodeProblems(root)).toEqual([
    'Kapsel-Staging uses Release, which is not pl.kapsel.app.staging',
  ]);
});

test('reports a missing background mode', () => {
  replaceInFile('ios/Kapsel/Info.plist', '>fetch<', '>audio<');

  expect(findIosResourceProblems(root)).toEqual([
    'Info.plist UIBackgroundModes: lacks fetch',
  ]);
});

test('reports an untranslated permission text', () => {
  replaceInFile('ios/Kapsel/pl.lproj/InfoPlist.strings', /.*NSCamera.*/, '');

  expect(findIosResourceProblems(root)).toEqual([
    'pl.lproj/InfoPlist.strings lacks NSCameraUsageDescription',
  ]);
});

test('reports a root component name that the native code lacks', () => {
  replaceInFile('app.json', 'Kapsel', 'Renamed');

  expect(findEntryProblems(root)).toEqual([
    'MainActivity.kt lacks "Renamed"',
    'AppDelegate.swift lacks "Renamed"',
  ]);
});

test('reports a missing debug entry', () => {
  rmSync(`${root}/dev/phone/index.ts`);

  expect(findEntryProblems(root)).toEqual([
    'The entry dev/phone/index.ts is missing',
  ]);
});

test('reports a scene delegate that Expo does not define', () => {
  replaceInFile('ios/Kapsel/Info.plist', 'EXExpoApp', 'Other');

  expect(findLibraryProblems(root)).toEqual([
    'ios/Kapsel/Info.plist has the scene delegate class OtherSceneDelegate, expected EXExpoAppSceneDelegate',
  ]);
});

test('reports a location library version that the map does not link', () => {
  replaceInFile('android/build.gradle', /(LocationVersion = )".*"/, '$1"18.0"');

  expect(findLibraryProblems(root)).toEqual([
    expect.stringContaining('play-services-location version 18.0, expected'),
  ]);
});
