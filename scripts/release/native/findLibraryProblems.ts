import { readFileSync } from 'node:fs';
import path from 'node:path';

interface SharedValue {
  description: string;
  projectFile: string;
  projectPattern: RegExp;
  libraryFile: string;
  libraryPattern: RegExp;
}

/** A library upgrade that changes one of these builds, and then crashes on the phone. */
const SHARED_VALUES: SharedValue[] = [
  {
    description: 'scene delegate class',
    projectFile: 'ios/Kapsel/Info.plist',
    projectPattern: /UISceneDelegateClassName<\/key>\s*<string>(\w+)/,
    libraryFile: 'expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    libraryPattern: /@objc\((\w+)\)/,
  },
  {
    description: 'play-services-location version',
    projectFile: 'android/build.gradle',
    projectPattern: /playServicesLocationVersion = "([\d.]+)"/,
    libraryFile: 'react-native-maps/android/build.gradle',
    libraryPattern: /'googlePlayServicesLocationVersion', '([\d.]+)'/,
  },
];

export function findLibraryProblems(projectRoot: string): string[] {
  const findValue = (file: string, pattern: RegExp) =>
    pattern.exec(readFileSync(path.join(projectRoot, file), 'utf8'))?.[1];

  return SHARED_VALUES.flatMap(({ description, projectFile, ...source }) => {
    const value = findValue(projectFile, source.projectPattern);
    const expectedValue = findValue(
      `node_modules/${source.libraryFile}`,
      source.libraryPattern,
    );
    return value !== undefined && value === expectedValue
      ? []
      : `${projectFile} has the ${description} ${value}, expected ${expectedValue}`;
  });
}
