import { getNodeScriptOutput } from '../runNodeScript';

const EXPO_AUTOLINKING = 'node_modules/expo/bin/autolinking';
const EXPO_MODULES = ['expo-image', 'expo-image-manipulator'];

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function getLinkedPackages(configJson: string, platform: string): string[] {
  const { dependencies }: ReactNativeConfig = JSON.parse(configJson);
  return Object.keys(dependencies).filter(
    name => dependencies[name]?.platforms[platform],
  );
}

/**
 * Gradle and CocoaPods link what Expo's autolinking resolves. That must cover
 * every native package that React Native's CLI finds, and the Expo modules.
 */
export function findAutolinkingProblems(): string[] {
  const cliConfig = getNodeScriptOutput('node_modules/react-native/cli.js', [
    'config',
  ]);

  return ['android', 'ios'].flatMap(platform => {
    const runAutolinking = (command: string) =>
      getNodeScriptOutput(EXPO_AUTOLINKING, [
        command,
        '--json',
        `--platform=${platform}`,
      ]);
    const { modules }: { modules: { packageName: string }[] } = JSON.parse(
      runAutolinking('resolve'),
    );
    const linkedPackages = [
      ...getLinkedPackages(runAutolinking('react-native-config'), platform),
      ...modules.map(({ packageName }) => packageName),
    ];

    return [...getLinkedPackages(cliConfig, platform), ...EXPO_MODULES]
      .filter(name => !linkedPackages.includes(name))
      .map(name => `${name} is not autolinked on ${platform}`);
  });
}
