import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../libs/theme';
import type { TabScreenProps } from '../../navigation/routes.types';
import { useAppSelector } from '../../store/hooks';
import { selectIsCacheRestored } from '../../store/map/map.slice';
import { MapContent } from './MapContent';

const LIST_ROUTES = {
  packages: 'PackageList',
  machines: 'MachineList',
} as const;

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>) {
  const { colors } = useTheme();
  // The cache holds the camera that the map starts with.
  const isCacheRestored = useAppSelector(selectIsCacheRestored);
  const layer = route.params?.layer ?? 'packages';

  return (
    <View style={[styles.screen, { backgroundColor: colors.mapLand }]}>
      {isCacheRestored && (
        <MapContent
          layer={layer}
          onLayerChange={nextLayer =>
            navigation.setParams({ layer: nextLayer })
          }
          onOpenList={center =>
            navigation.navigate(LIST_ROUTES[layer], { center })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
