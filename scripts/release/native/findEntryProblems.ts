import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/pl/kapsel/app';
const APP_DELEGATE = 'ios/Kapsel/AppDelegate.swift';
const DEBUG_ENTRY = 'dev/phone/index';

/** The native code names its JavaScript in strings, which no compiler checks. */
export function findEntryProblems(projectRoot: string): string[] {
  const readText = (file: string) =>
    readFileSync(path.join(projectRoot, file), 'utf8');
  const { name: componentName }: { name: string } = JSON.parse(
    readText('app.json'),
  );
  const expectedStrings = [
    { file: `${KOTLIN_DIRECTORY}/MainActivity.kt`, text: componentName },
    { file: `${KOTLIN_DIRECTORY}/MainApplication.kt`, text: DEBUG_ENTRY },
    { file: APP_DELEGATE, text: componentName },
    { file: APP_DELEGATE, text: DEBUG_ENTRY },
  ];

  return [
    ...expectedStrings
      .filter(({ file, text }) => !readText(file).includes(`"${text}"`))
      .map(({ file, text }) => `${path.basename(file)} lacks "${text}"`),
    ...['index.js', `${DEBUG_ENTRY}.ts`]
      .filter(file => !existsSync(path.join(projectRoot, file)))
      .map(file => `The entry ${file} is missing`),
  ];
}
