import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { project, type XcodeObject } from 'xcode';

const OBJECT_ID = /\b[0-9A-F]{24}\b/g;
const SCHEME_CONFIGURATION = /buildConfiguration = "(.+)"/g;
const BUNDLE_IDS_BY_SCHEME = {
  Kapsel: 'pl.kapsel.app',
  'Kapsel-Staging': 'pl.kapsel.app.staging',
};

function stripQuotes(value = ''): string {
  return value.replaceAll('"', '');
}

function getObjects(section: Record<string, XcodeObject | string> = {}) {
  return Object.values(section).filter(value => typeof value !== 'string');
}

function findSchemeProblems(
  projectDirectory: string,
  configurations: XcodeObject[],
): string[] {
  return Object.entries(BUNDLE_IDS_BY_SCHEME).flatMap(([scheme, bundleId]) => {
    const expectedNames = configurations
      .filter(
        ({ buildSettings }) =>
          stripQuotes(buildSettings?.PRODUCT_BUNDLE_IDENTIFIER) === bundleId,
      )
      .map(({ name }) => stripQuotes(name));
    const schemeXml = readFileSync(
      `${projectDirectory}/xcshareddata/xcschemes/${scheme}.xcscheme`,
      'utf8',
    );
    return [...schemeXml.matchAll(SCHEME_CONFIGURATION)]
      .filter(([, name = '']) => !expectedNames.includes(name))
      .map(([, name]) => `${scheme} uses ${name}, which is not ${bundleId}`);
  });
}

export function findXcodeProblems(projectRoot: string): string[] {
  const iosDirectory = path.join(projectRoot, 'ios');
  const projectDirectory = path.join(iosDirectory, 'Kapsel.xcodeproj');
  const { objects } = project(
    path.join(projectDirectory, 'project.pbxproj'),
  ).parseSync().hash.project;

  const definedIds = Object.values(objects).flatMap(Object.keys);
  const undefinedIds = [...JSON.stringify(objects).matchAll(OBJECT_ID)]
    .map(([id]) => id)
    .filter(id => !definedIds.includes(id));

  const missingFiles = getObjects(objects.PBXFileReference)
    .filter(file => stripQuotes(file.sourceTree) === '<group>')
    .map(file => stripQuotes(file.path))
    // `pod install` generates these.
    .filter(filePath => !/^Target Support Files|Pods-Kapsel/.test(filePath))
    .filter(filePath => !existsSync(path.join(iosDirectory, filePath)));

  return [
    ...undefinedIds.map(id => `project.pbxproj lacks the object ${id}`),
    ...missingFiles.map(file => `project.pbxproj names the missing ${file}`),
    ...findSchemeProblems(
      projectDirectory,
      getObjects(objects.XCBuildConfiguration),
    ),
  ];
}
