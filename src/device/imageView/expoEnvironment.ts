import { Platform } from 'react-native';

declare const process: { env: Record<string, string | undefined> };

// Expo's Babel preset would inline these variables. The app uses React
// Native's preset, so Expo reads them at run time.
process.env.EXPO_OS = Platform.OS;
// Expo's fetch depends on a ReadableStream global that only Expo CLI injects.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
