import type { LabeledLocation } from '@kapsel/domain/geocoding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserLocation } from '../../libs/hooks/useUserLocation';
import { DiscardSheet } from '../DiscardSheet';
import { FullScreenModal } from '../FullScreenModal';
import { Header } from '../Header';
import { CITY_ZOOM, STREET_ZOOM } from '../map/zoomLevels';
import { Screen } from '../Screen';
import { PinAddressForm } from './PinAddressForm';
import { PinMap } from './PinMap';
import { usePinAddress } from './usePinAddress';

interface LocationPickerProps {
  initialLocation: LabeledLocation | null;
  title?: string;
  onConfirm: (location: LabeledLocation) => void;
  onClose: () => void;
}

function LocationPicker({
  initialLocation,
  title,
  onConfirm,
  onClose,
}: LocationPickerProps) {
  const { t } = useTranslation('location');
  const { position, referencePoint } = useUserLocation();
  const [pin, setPin] = useState(
    initialLocation?.coordinates ?? referencePoint,
  );
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const address = usePinAddress(pin, initialLocation);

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
          <PinAddressForm address={address} onConfirm={confirmLocation} />
        }
      >
        <PinMap
          pin={pin}
          initialZoom={initialLocation || position ? STREET_ZOOM : CITY_ZOOM}
          onPinChange={setPin}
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
