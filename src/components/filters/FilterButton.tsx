import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { spacing } from '../../libs/theme';
import type { MapLayer } from '../../store/map/map.slice';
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
        <View style={styles.actions}>
          <Button
            label={t('filters.clear')}
            variant="secondary"
            isDisabled={filterCount === 0}
            onPress={clearFilters}
            style={styles.action}
          />
          <Button
            label={t('common:actions.done')}
            onPress={closeSheet}
            style={styles.action}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: { flexGrow: 1 },
});
