import { findAndroidProblems } from './native/findAndroidProblems';
import { findAutolinkingProblems } from './native/findAutolinkingProblems';
import { findEntryProblems } from './native/findEntryProblems';
import { findIosResourceProblems } from './native/findIosResourceProblems';
import { findLibraryProblems } from './native/findLibraryProblems';
import { findXcodeProblems } from './native/findXcodeProblems';
import { PROJECT_ROOT } from './projectRoot';
import { runNodeScript } from './runNodeScript';

// Codegen exits with an error when a library's native spec is invalid.
runNodeScript('node_modules/react-native/cli.js', [
  'codegen',
  '--platform=all',
  '--outputPath=build/codegen',
]);

const problems = [
  ...findAndroidProblems(PROJECT_ROOT),
  ...findXcodeProblems(PROJECT_ROOT),
  ...findIosResourceProblems(PROJECT_ROOT),
  ...findEntryProblems(PROJECT_ROOT),
  ...findLibraryProblems(PROJECT_ROOT),
  ...findAutolinkingProblems(),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The static checks of android/ and ios/ pass.');
}
