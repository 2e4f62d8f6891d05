import { getDistanceMeters, type Coordinates } from '@kapsel/domain/geo';
import type { Place } from '@kapsel/domain/geocoding';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  MapCamera,
  MapHandle,
  MapViewport,
} from '../../device/map/map.types';
import { spacing } from '../../libs/theme';
import { BaseMap } from '../map/BaseMap';
import { getPinCamera } from '../map/streetCoverage';
import { useTileInstallation } from '../map/useTileInstallation';
import { useUserMarker } from '../map/useUserMarker';
import { CITY_ZOOM } from '../map/zoomLevels';
import { AddressSearchModal } from './AddressSearchModal';
import { CenterPin } from './CenterPin';
import { getMetersPerPoint } from './mapScale.utils';
import { MyLocationButton } from './MyLocationButton';
import { SearchBarButton } from './SearchBarButton';

/** The map rounds its centre to the screen. A shift this small is not a drag. */
const ROUNDING_POINTS = 2;

interface PinMapProps {
  pin: Coordinates;
  initialZoom: number;
  isSearchOpen: boolean;
  onSearchOpenChange: (isOpen: boolean) => void;
  onPinChange: (pin: Coordinates) => void;
}

/** A map that moves under a fixed pin. */
export function PinMap({
  pin,
  initialZoom,
  isSearchOpen,
  onSearchOpenChange,
  onPinChange,
}: PinMapProps) {
  const { t } = useTranslation('location');
  const userMarker = useUserMarker();
  const isMapInstalled = useTileInstallation().state.status === 'installed';
  const mapRef = useRef<MapHandle>(null);

  function movePin(camera: MapCamera) {
    onPinChange(camera.center);
    mapRef.current?.moveTo(camera);
  }

  function followViewport({ center, zoom }: MapViewport) {
    const metersPerPoint = getMetersPerPoint({ center, zoom });
    if (getDistanceMeters(center, pin) > ROUNDING_POINTS * metersPerPoint) {
      onPinChange(center);
    }
  }

  function selectPlace({ kind, coordinates }: Place) {
    onSearchOpenChange(false);
    movePin(
      kind === 'locality'
        ? { center: coordinates, zoom: CITY_ZOOM }
        : getPinCamera(coordinates),
    );
  }

  return (
    <View style={styles.container}>
      <BaseMap
        ref={mapRef}
        initialCamera={{ center: pin, zoom: initialZoom }}
        isInteractive
        markers={userMarker ? [userMarker] : []}
        onViewportChange={followViewport}
      />
      {isMapInstalled && <CenterPin />}
      <SearchBarButton
        label={t('picker.search')}
        onPress={() => onSearchOpenChange(true)}
        style={styles.search}
      />
      <MyLocationButton
        onLocate={center => movePin(getPinCamera(center))}
        style={styles.myLocation}
      />
      <AddressSearchModal
        isOpen={isSearchOpen}
        near={pin}
        onSelect={selectPlace}
        onClose={() => onSearchOpenChange(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
  },
  myLocation: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
