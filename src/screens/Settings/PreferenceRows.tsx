import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { CityPickerModal } from '../../components/location/CityPickerModal';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  type Preferences,
  selectPreferences,
} from '../../store/preferences.slice';
import { updatePreferences } from '../../store/preferences.thunks';
import { ChoiceRow } from './ChoiceRow';

const LANGUAGES = ['system', 'pl', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferenceRows() {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);

  function chooseCity(city: Preferences['city']) {
    setIsCityPickerOpen(false);
    dispatch(updatePreferences({ city }));
  }

  return (
    <>
      <ChoiceRow
        icon="language-outline"
        title={t('settings.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        value={preferences.language}
        onChange={language => dispatch(updatePreferences({ language }))}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t('settings.theme')}
        options={THEMES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={preferences.theme}
        onChange={theme => dispatch(updatePreferences({ theme }))}
      />
      <ListRow
        icon="business-outline"
        title={t('settings.city')}
        subtitle={preferences.city?.name ?? t('settings.cityHint')}
        onPress={() => setIsCityPickerOpen(true)}
      />
      <CityPickerModal
        isOpen={isCityPickerOpen}
        onSelect={chooseCity}
        onClose={() => setIsCityPickerOpen(false)}
      />
    </>
  );
}
