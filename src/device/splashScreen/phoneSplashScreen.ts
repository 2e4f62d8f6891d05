import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from './splashScreen.types';

export const phoneSplashScreen: SplashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
