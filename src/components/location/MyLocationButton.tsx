import type { Coordinates } from '@kapsel/domain/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useUserLocation } from '../../libs/hooks/useUserLocation';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { useToast } from '../ToastContext';

interface MyLocationButtonProps {
  onLocate: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

export function MyLocationButton({ onLocate, style }: MyLocationButtonProps) {
  const { t } = useTranslation(['location', 'common']);
  const showToast = useToast();
  const { permissionStatus, locateUser, openSettings } = useUserLocation();
  const [isLocating, setIsLocating] = useState(false);
  const [isSettingsSheetOpen, setIsSettingsSheetOpen] = useState(false);

  async function handlePress() {
    if (permissionStatus === 'blocked') {
      setIsSettingsSheetOpen(true);
      return;
    }
    setIsLocating(true);
    const position = await locateUser();
    setIsLocating(false);
    if (position) {
      onLocate({ lat: position.lat, lng: position.lng });
    } else {
      showToast(t('picker.noFix'), 'info');
    }
  }

  return (
    <>
      <IconButton
        icon="locate-outline"
        label={t('picker.myLocation')}
        variant="floating"
        isDisabled={isLocating}
        onPress={handlePress}
        style={style}
      />
      <ConfirmSheet
        isOpen={isSettingsSheetOpen}
        title={t('picker.blockedTitle')}
        message={t('picker.blockedMessage')}
        confirmLabel={t('common:actions.openSettings')}
        onConfirm={() => {
          setIsSettingsSheetOpen(false);
          openSettings();
        }}
        onClose={() => setIsSettingsSheetOpen(false)}
      />
    </>
  );
}
