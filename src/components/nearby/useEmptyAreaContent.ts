import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MapLayer } from '../../store/map/map.slice';
import { useLayerFilters } from '../filters/useLayerFilters';
import type { Suggestion } from './suggestion.types';

/** What the map and the lists suggest for an area in which they show nothing. */
export function useEmptyAreaContent(
  layer: MapLayer,
  isFiltered: boolean,
): Suggestion {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { clearFilters } = useLayerFilters(layer);

  if (isFiltered) {
    return {
      illustration: 'mapSearch',
      title: t('filters.noMatchTitle'),
      message: t(`${layer}.noMatchMessage`),
      primaryAction: { label: t('filters.clear'), onPress: clearFilters },
    };
  }
  const texts = {
    title: t(`${layer}.emptyTitle`),
    message: t(`${layer}.emptyMessage`),
  };
  if (layer === 'machines') {
    return {
      ...texts,
      illustration: 'machine',
      primaryAction: {
        label: t('machines.add'),
        onPress: () => navigation.navigate('AddMachine'),
      },
    };
  }
  return {
    ...texts,
    illustration: 'emptyBag',
    primaryAction: {
      label: t('packages.post'),
      onPress: () => navigation.navigate('PostPackage'),
    },
    secondaryAction: {
      label: t('packages.setUpAlerts'),
      onPress: () => navigation.navigate('NearbyAlerts'),
    },
  };
}
