import type { Place } from '@kapsel/domain/geocoding';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '../FullScreenModal';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { PlaceSearch } from './PlaceSearch';

interface CityPickerModalProps {
  isOpen: boolean;
  onSelect: (city: Pick<Place, 'name' | 'coordinates'>) => void;
  onClose: () => void;
}

export function CityPickerModal({
  isOpen,
  onSelect,
  onClose,
}: CityPickerModalProps) {
  const { t } = useTranslation('location');

  return (
    <FullScreenModal isOpen={isOpen} onClose={onClose}>
      <Screen
        header={
          <Header
            title={t('search.cityTitle')}
            leading="close"
            onLeadingPress={onClose}
          />
        }
      >
        <PlaceSearch
          scope="localities"
          near={null}
          onSelect={({ name, coordinates }) => onSelect({ name, coordinates })}
        />
      </Screen>
    </FullScreenModal>
  );
}
