import babelConfig from '../../babel.config';
import phoneConfig from '../../metro.config';
import manifest from '../../package.json';
import previewConfig from './metro.config';

function getMappedName(moduleName: string): string {
  const context = { resolveRequest: (_context, name) => name };
  return previewConfig.resolver.resolveRequest(context, moduleName, 'web');
}

test('the preview maps react-native to react-native-web', () => {
  expect(getMappedName('react-native')).toBe('react-native-web');
});

test('the preview maps no other module', () => {
  const moduleNames = [
    ...Object.keys(manifest.dependencies),
    'firebase/auth',
    'react-native/Libraries/Core/InitializeCore',
    './src/device/createPhoneDevice',
  ].filter(name => name !== 'react-native');

  expect(moduleNames.map(getMappedName)).toEqual(moduleNames);
});

test('the phone build has no custom resolver', () => {
  expect(phoneConfig.resolver.resolveRequest).toBeFalsy();
});

test.each([
  ['phone', phoneConfig],
  ['preview', previewConfig],
])('the %s build declares no substitute modules', (_name, config) => {
  expect(config.resolver.extraNodeModules).toEqual({});
});

test('Babel rewrites no import', () => {
  expect(JSON.stringify(babelConfig)).not.toMatch(/resolver|alias/);
});
