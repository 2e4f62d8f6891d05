import { NativeModules } from 'react-native';

// Only the native module is replaced: the library's own JavaScript runs.
NativeModules.RNLocalize = {
  getLocales: () => [
    { languageCode: 'uk', countryCode: 'UA', languageTag: 'uk-UA' },
    { languageCode: 'pl', countryCode: 'PL', languageTag: 'pl-PL' },
  ],
};
const { phoneLocale } = require('./phoneLocale');

test('returns the language codes in the order of preference', () => {
  expect(phoneLocale.getPreferredLanguageCodes()).toEqual(['uk', 'pl']);
});
