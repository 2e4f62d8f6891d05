import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FilterButton } from '../../../components/filters/FilterButton';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../libs/theme';
import type { MapLayer } from '../../../store/map/map.slice';

const LAYERS = ['packages', 'machines'] as const;
/** The width, at the default text size, that the List button needs for its label. */
const MIN_LABELED_WIDTH = 372;

interface MapToolbarProps {
  layer: MapLayer;
  onLayerChange(layer: MapLayer): void;
  onOpenList(): void;
}

export function MapToolbar({
  layer,
  onLayerChange,
  onOpenList,
}: MapToolbarProps) {
  const { t } = useTranslation('map');
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_LABELED_WIDTH;
  const listAction = {
    icon: 'list-outline',
    label: t('list.open'),
    onPress: onOpenList,
  } as const;

  return (
    <View
      pointerEvents="box-none"
      style={[styles.toolbar, isCompact && styles.compact]}
    >
      <View style={styles.toggle}>
        <SegmentedControl
          isFloating
          options={LAYERS.map(value => ({ value, label: t(`${value}.layer`) }))}
          value={layer}
          onChange={onLayerChange}
        />
      </View>
      <FilterButton layer={layer} variant="floating" />
      {isCompact ? (
        <IconButton {...listAction} variant="floating" />
      ) : (
        <Chip {...listAction} isFloating />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
  },
  compact: { marginHorizontal: -spacing.sm },
  toggle: { flexShrink: 1, marginRight: 'auto' },
});
