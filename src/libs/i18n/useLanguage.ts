import { languageSchema, type Language } from '@kapsel/domain/common';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return languageSchema.parse(i18n.language);
}
