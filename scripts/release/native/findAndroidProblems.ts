import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const REQUIRED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
];
const QUERIED_SCHEMES = ['geo', 'https', 'mailto'];
const RESOURCES_USED_BY_JAVASCRIPT = ['drawable/ic_notification'];
const RESOURCE_REFERENCE =
  /@((?:color|drawable|mipmap|string|style|xml)\/\w+)/g;
const VALUE_DEFINITION = /<(color|string|style) name="(\w+)"/g;

interface XmlElement {
  attributes?: Record<string, string>;
}
interface Intent {
  data?: XmlElement[];
}
interface Manifest {
  'uses-permission': XmlElement[];
  queries: { intent: Intent[] };
  application: XmlElement & {
    'meta-data': XmlElement[];
    activity: XmlElement & { 'intent-filter': Intent[] };
  };
}

const LIST_ELEMENTS = [
  'uses-permission',
  'intent',
  'intent-filter',
  'data',
  'meta-data',
];
const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributesGroupName: 'attributes',
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => LIST_ELEMENTS.includes(name),
});

function getNames(elements: XmlElement[]): (string | undefined)[] {
  return elements
    .filter(element => element.attributes?.node !== 'remove')
    .map(element => element.attributes?.name);
}

function getSchemes(intents: Intent[]): (string | undefined)[] {
  return intents.flatMap(intent =>
    (intent.data ?? []).map(data => data.attributes?.scheme),
  );
}

function findManifestProblems(sourceDirectory: string): string[] {
  const manifest: Manifest = manifestParser.parse(
    readFileSync(path.join(sourceDirectory, 'AndroidManifest.xml')),
  ).manifest;
  const { application } = manifest;
  const permissions = getNames(manifest['uses-permission']);
  const queriedSchemes = getSchemes(manifest.queries.intent);

  return [
    ...REQUIRED_PERMISSIONS.filter(
      name => !permissions.includes(`android.permission.${name}`),
    ).map(name => `lacks the permission ${name}`),
    ...QUERIED_SCHEMES.filter(scheme => !queriedSchemes.includes(scheme)).map(
      scheme => `lacks a query for the scheme ${scheme}`,
    ),
    ...[application, application.activity]
      .map(element => element.attributes?.name?.slice(1))
      .filter(
        name => !existsSync(`${sourceDirectory}/java/pl/kapsel/app/${name}.kt`),
      )
      .map(name => `names the missing class ${name}`),
    !getSchemes(application.activity['intent-filter']).includes('kapsel') &&
      'lacks the deep link scheme kapsel',
    !getNames(application['meta-data']).includes(
      'com.google.android.geo.API_KEY',
    ) && 'lacks com.google.android.geo.API_KEY',
    application.attributes?.allowBackup !== 'false' && 'allows backup',
    application.attributes?.usesCleartextTraffic === 'true' &&
      'allows cleartext traffic in every build',
  ]
    .filter(problem => problem !== false)
    .map(problem => `AndroidManifest.xml ${problem}`);
}

/** Maps `res/drawable-hdpi/logo.png` to `drawable/logo`. */
function getResourceName(filePath: string): string {
  const { dir, name } = path.parse(filePath);
  return `${path.basename(dir).split('-')[0]}/${name}`;
}

export function findAndroidProblems(projectRoot: string): string[] {
  const sourceDirectory = path.join(projectRoot, 'android/app/src/main');
  const files = readdirSync(sourceDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  const xmlFiles = files
    .filter(file => file.endsWith('.xml'))
    .map(file => ({
      file,
      text: readFileSync(path.join(sourceDirectory, file), 'utf8'),
    }));

  const malformedFiles = xmlFiles.filter(
    ({ text }) => XMLValidator.validate(text) !== true,
  );
  if (malformedFiles.length > 0) {
    return malformedFiles.map(({ file }) => `${file} is not well-formed XML`);
  }

  const allXml = xmlFiles.map(({ text }) => text).join('\n');
  const definedResources = [
    ...files.map(getResourceName),
    ...[...allXml.matchAll(VALUE_DEFINITION)].map(
      ([, type, name]) => `${type}/${name}`,
    ),
  ];
  const usedResources = [
    ...RESOURCES_USED_BY_JAVASCRIPT,
    ...[...allXml.matchAll(RESOURCE_REFERENCE)].map(([, name = '']) => name),
  ];

  return [
    ...findManifestProblems(sourceDirectory),
    ...usedResources
      // AppCompat defines the resources with the prefix abc_.
      .filter(name => !name.includes('/abc_'))
      .filter(name => !definedResources.includes(name))
      .map(name => `The Android resource ${name} is missing`),
  ];
}
