import { type Language, languageSchema } from '@kapsel/domain/common';
import { useDevice } from '../../device/DeviceContext';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferences.slice';

/** The chosen language, else the phone's first supported one, else English. */
export function usePreferredLanguage(): Language {
  const { locale } = useDevice();
  const { language } = useAppSelector(selectPreferences);
  if (language !== 'system') {
    return language;
  }
  const [supportedLanguage] = locale
    .getPreferredLanguageCodes()
    .flatMap(code => languageSchema.safeParse(code).data ?? []);
  return supportedLanguage ?? 'en';
}
