import { TurboModuleRegistry, type TurboModule } from 'react-native';
import Config from 'react-native-config';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Returns the EMULATOR_HOST setting, or else the host that served this bundle. */
export function getEmulatorHost(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  const host =
    Config.EMULATOR_HOST || /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];

  if (!host) {
    throw new Error(
      `Metro did not serve ${scriptURL}. Run npm run dev, or set EMULATOR_HOST in .env.staging.`,
    );
  }
  return host;
}
