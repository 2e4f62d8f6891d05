import type { Coordinates } from '@kapsel/domain/geo';
import type { Place } from '@kapsel/domain/geocoding';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '../FullScreenModal';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { PlaceSearch } from './PlaceSearch';

interface AddressSearchModalProps {
  isOpen: boolean;
  near: Coordinates;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function AddressSearchModal({
  isOpen,
  near,
  onSelect,
  onClose,
}: AddressSearchModalProps) {
  const { t } = useTranslation('location');

  return (
    <FullScreenModal isOpen={isOpen} onClose={onClose}>
      <Screen
        header={
          <Header title={t('search.addressTitle')} onLeadingPress={onClose} />
        }
      >
        <PlaceSearch scope="all" near={near} onSelect={onSelect} />
      </Screen>
    </FullScreenModal>
  );
}
