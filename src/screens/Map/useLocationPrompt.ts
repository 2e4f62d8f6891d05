import type { Coordinates } from '@kapsel/domain/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Suggestion } from '../../components/nearby/suggestion.types';
import { useUserLocation } from '../../libs/hooks/useUserLocation';
import { useAppDispatch } from '../../store/hooks';
import type { Preferences } from '../../store/preferences.slice';
import { updatePreferences } from '../../store/preferences.thunks';

/** `automatic` shows the prompt to a user who has neither the permission nor a city. */
type Visibility = 'automatic' | 'afterFailure' | 'dismissed';

/** The choice between the phone's location and a city, and the locate button's action. */
export function useLocationPrompt(onLocated: (point: Coordinates) => void) {
  const { t } = useTranslation(['map', 'common']);
  const dispatch = useAppDispatch();
  const { permissionStatus, position, city, locateUser, openSettings } =
    useUserLocation();
  const [visibility, setVisibility] = useState<Visibility>('automatic');
  const [isLocating, setIsLocating] = useState(false);
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);

  async function requestLocation() {
    setIsLocating(true);
    const fix = position ?? (await locateUser());
    setIsLocating(false);
    setVisibility(fix ? 'dismissed' : 'afterFailure');
    if (fix) {
      onLocated(fix);
    }
  }

  function selectCity(selectedCity: Preferences['city']) {
    setIsCityPickerOpen(false);
    setVisibility('dismissed');
    dispatch(updatePreferences({ city: selectedCity }));
  }

  function getContent(): Suggestion | null {
    const isUndecided = permissionStatus !== 'granted' && !city;
    const isVisible =
      visibility === 'afterFailure' ||
      (visibility === 'automatic' && isUndecided);
    if (!isVisible || position || !permissionStatus) {
      return null;
    }
    const chooseCity = {
      label: t('location.chooseCity'),
      onPress: () => setIsCityPickerOpen(true),
    };
    const enableLocation =
      permissionStatus === 'blocked'
        ? { label: t('common:actions.openSettings'), onPress: openSettings }
        : {
            label: t('location.use'),
            onPress: requestLocation,
            isLoading: isLocating,
          };
    const isLocationPossible = permissionStatus !== 'unavailable';
    return {
      illustration: 'mapSearch',
      title: t('location.title'),
      message: t(`location.message.${permissionStatus}`),
      primaryAction: isLocationPossible ? enableLocation : chooseCity,
      secondaryAction: isLocationPossible ? chooseCity : undefined,
    };
  }

  return {
    content: getContent(),
    isLocating,
    requestLocation,
    dismiss: () => setVisibility('dismissed'),
    cityPicker: {
      isOpen: isCityPickerOpen,
      onSelect: selectCity,
      onClose: () => setIsCityPickerOpen(false),
    },
  };
}
