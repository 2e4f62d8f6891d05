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
import { findIosResourceProblems } from './findIosResourceProblems';
import { findXcodeProblems } from './findXcodeProblems';

const COPIED_DIRECTORIES = [
  'android/app/src',
  'ios/Kapsel',
  'ios/Kapsel.xcodeproj',
];

let root;

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'kapsel-native-'));
  mkdirSync(path.join(root, 'assets/tiles'), { recursive: true });
  for (const directory of COPIED_DIRECTORIES) {
    cpSync(path.join(PROJECT_ROOT, directory), path.join(root, directory), {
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
