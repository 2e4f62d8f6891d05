/** `id` names the texts in `legal:licences.data`. */
export const DATA_CREDITS = [
  { id: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'localities', url: 'https://www.geoportal.gov.pl' },
  { id: 'borders', url: 'https://www.geoportal.gov.pl' },
  { id: 'warsaw', url: 'https://dane.um.warszawa.pl' },
  { id: 'shelters', url: 'https://dane.gov.pl/pl/dataset/28058' },
  { id: 'schools', url: 'https://rspo.gov.pl' },
  { id: 'geoNames', url: 'https://www.geonames.org' },
  { id: 'railways', url: 'https://github.com/MKuranowski/PolishTrainsGTFS' },
  { id: 'naturalEarth', url: 'https://www.naturalearthdata.com' },
] as const;

export const LIBRARY_CREDITS = [
  { name: 'React Native', packageName: 'react-native', licence: 'MIT' },
  { name: 'React', packageName: 'react', licence: 'MIT' },
  {
    name: 'React Navigation',
    packageName: '@react-navigation/native',
    licence: 'MIT',
  },
  { name: 'Redux Toolkit', packageName: '@reduxjs/toolkit', licence: 'MIT' },
  { name: 'Firebase', packageName: 'firebase', licence: 'Apache-2.0' },
  {
    name: 'React Native Maps',
    packageName: 'react-native-maps',
    licence: 'MIT',
  },
  {
    name: 'VisionCamera',
    packageName: 'react-native-vision-camera',
    licence: 'MIT',
  },
  {
    name: 'Notifee',
    packageName: '@notifee/react-native',
    licence: 'Apache-2.0',
  },
  {
    name: 'Reanimated',
    packageName: 'react-native-reanimated',
    licence: 'MIT',
  },
  { name: 'Bottom Sheet', packageName: '@gorhom/bottom-sheet', licence: 'MIT' },
  { name: 'FlashList', packageName: '@shopify/flash-list', licence: 'MIT' },
  { name: 'Expo Image', packageName: 'expo-image', licence: 'MIT' },
  { name: 'React Hook Form', packageName: 'react-hook-form', licence: 'MIT' },
  { name: 'Zod', packageName: 'zod', licence: 'MIT' },
  { name: 'i18next', packageName: 'i18next', licence: 'MIT' },
  { name: 'date-fns', packageName: 'date-fns', licence: 'MIT' },
  { name: 'Sentry', packageName: '@sentry/react-native', licence: 'MIT' },
  { name: 'Ionicons', packageName: 'ionicons', licence: 'MIT' },
  {
    name: 'Inter',
    packageName: '@fontsource-variable/inter',
    licence: 'OFL-1.1',
  },
];

export function getPackageUrl(packageName: string): string {
  return `https://www.npmjs.com/package/${packageName}`;
}
