import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapLayer } from '../../store/map/map.slice';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { MachineFilterFields } from './MachineFilterFields';
import { PackageFilterFields } from './PackageFilterFields';
import { useLayerFilters } from './useLayerFilters';

interface FilterButtonProps {
  layer: MapLayer;
  variant: 'plain' | 'floating';
}

/** Opens the filters that the map and the list of `layer` share. Changes apply at once. */
export function FilterButton({ layer, variant }: FilterButtonProps) {
  const { t } = useTranslation(['map', 'common']);
  const { filterCount, clearFilters } = useLayerFilters(layer);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <IconButton
        icon="options-outline"
        variant={variant}
        label={
          filterCount > 0
            ? t('filters.activeLabel', { filterCount })
            : t('filters.title')
        }
        badgeCount={filterCount}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('filters.title')}>
        {layer === 'packages' ? (
          <PackageFilterFields />
        ) : (
          <MachineFilterFields />
        )}
        <ButtonRow>
          <Button
            label={t('filters.clear')}
            variant="secondary"
            isDisabled={filterCount === 0}
            onPress={clearFilters}
          />
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        </ButtonRow>
      </Sheet>
    </>
  );
}
