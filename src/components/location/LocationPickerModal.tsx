import type { Coordinates } from '@kapsel/domain/geo';
import type { LabeledLocation } from '@kapsel/domain/geocoding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserLocation } from '../../libs/hooks/useUserLocation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DiscardSheet } from '../DiscardSheet';
import { FullScreenModal } from '../FullScreenModal';
import { Header } from '../Header';
import { getPinCamera } from '../map/streetCoverage';
import { CITY_ZOOM } from '../map/zoomLevels';
import { Screen } from '../Screen';
import { PinAddressForm } from './PinAddressForm';
import { PinMap } from './PinMap';
import { usePinAddress } from './usePinAddress';

interface LocationPickerProps {
  initialLocation: LabeledLocation | null;
  title?: string;
  /** False when the caller uses only the coordinates. */
  isAddressEditable?: boolean;
  onConfirm: (location: LabeledLocation) => void;
  onClose: () => void;
}

function LocationPicker({
  initialLocation,
  title,
  isAddressEditable = true,
  onConfirm,
  onClose,
}: LocationPickerProps) {
  const { t } = useTranslation('location');
  const { position, referencePoint } = useUserLocation();
  const [pin, setPin] = useState(
    initialLocation?.coordinates ?? referencePoint,
  );
  // A city centre is only a starting view: an address typed for it would get the wrong point.
  const [isPinSet, setIsPinSet] = useState(
    Boolean(initialLocation ?? position),
  );
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const address = usePinAddress(pin, initialLocation);

  function changePin(coordinates: Coordinates) {
    setPin(coordinates);
    setIsPinSet(true);
  }

  function requestClose() {
    if (address.isCorrected) {
      setIsDiscardSheetOpen(true);
    } else {
      onClose();
    }
  }

  function confirmLocation(addressLabel: string) {
    onConfirm({ coordinates: { lat: pin.lat, lng: pin.lng }, addressLabel });
  }

  return (
    <FullScreenModal isOpen onClose={requestClose}>
      <Screen
        header={
          <Header
            title={title ?? t('picker.title')}
            leading="close"
            onLeadingPress={requestClose}
          />
        }
        footer={
          isPinSet ? (
            <PinAddressForm
              address={address}
              isEditable={isAddressEditable}
              onConfirm={confirmLocation}
            />
          ) : (
            <>
              <AppText variant="subhead">{t('picker.noPinHint')}</AppText>
              <Button
                label={t('search.addressTitle')}
                icon="search-outline"
                onPress={() => setIsSearchOpen(true)}
              />
            </>
          )
        }
      >
        <PinMap
          pin={pin}
          initialZoom={isPinSet ? getPinCamera(pin).zoom : CITY_ZOOM}
          isSearchOpen={isSearchOpen}
          onSearchOpenChange={setIsSearchOpen}
          onPinChange={changePin}
        />
      </Screen>
      <DiscardSheet
        isOpen={isDiscardSheetOpen}
        onDiscard={onClose}
        onKeepEditing={() => setIsDiscardSheetOpen(false)}
      />
    </FullScreenModal>
  );
}

/** Starts from `initialLocation` each time it opens. */
export function LocationPickerModal({
  isOpen,
  ...pickerProps
}: LocationPickerProps & { isOpen: boolean }) {
  return isOpen ? <LocationPicker {...pickerProps} /> : null;
}
