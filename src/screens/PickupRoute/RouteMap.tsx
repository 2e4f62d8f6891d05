import type { Coordinates } from '@kapsel/domain/geo';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MachinePin } from '../../components/machines/MachinePin';
import { BaseMap } from '../../components/map/BaseMap';
import { useUserMarker } from '../../components/map/useUserMarker';
import { NEIGHBORHOOD_ZOOM } from '../../components/map/zoomLevels';
import type { PackageRoute } from '../../components/pickupRoute/usePickupRoute';
import type { MapHandle, MapMarker } from '../../device/map/map.types';
import { useUserLocation } from '../../libs/hooks/useUserLocation';
import { radius, useTheme } from '../../libs/theme';
import { StopNumber } from './StopNumber';

interface RouteMapProps {
  route: PackageRoute;
  now: number;
  /** `inline` scrolls with the legs, and so takes no gestures. */
  variant: 'fixed' | 'inline';
}

function toCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat, lng };
}

export function RouteMap({ route, now, variant }: RouteMapProps) {
  const { t } = useTranslation('route');
  const { colors } = useTheme();
  const { referencePoint } = useUserLocation();
  const userMarker = useUserMarker();
  const isFocused = useIsFocused();
  const mapRef = useRef<MapHandle>(null);
  const [isMapReady, setIsMapReady] = useState(false);

  const markers: MapMarker[] = route.pickupLegs.map(
    ({ destination }, index) => ({
      id: destination.listing.id,
      coordinates: toCoordinates(destination),
      anchor: 'center',
      accessibilityLabel: t('stopNumber', { number: index + 1 }),
      content: <StopNumber index={index} />,
    }),
  );
  if (route.machineLeg) {
    const machine = route.machineLeg.destination;
    markers.push({
      id: machine.id,
      coordinates: toCoordinates(machine),
      anchor: 'center',
      accessibilityLabel: machine.name,
      content: <MachinePin machine={machine} now={now} />,
    });
  }
  if (userMarker) {
    markers.unshift(userMarker);
  }
  const points = markers.map(marker => marker.coordinates);

  // A new position alone must not undo the user's pan or zoom.
  const markerIds = markers.map(marker => marker.id).join();
  const fitRoute = useEffectEvent(() => mapRef.current?.fitCoordinates(points));
  // A map behind another screen has no size to fit the route into.
  useEffect(() => {
    if (isMapReady && isFocused && markerIds !== '') {
      fitRoute();
    }
  }, [isMapReady, isFocused, markerIds]);

  return (
    <BaseMap
      ref={mapRef}
      initialCamera={{
        center: points[0] ?? referencePoint,
        zoom: NEIGHBORHOOD_ZOOM,
      }}
      isInteractive={variant === 'fixed'}
      markers={markers}
      line={{ points, color: colors.accent }}
      onViewportChange={() => setIsMapReady(true)}
      style={styles[variant]}
    />
  );
}

const styles = StyleSheet.create({
  fixed: { height: '40%' },
  inline: { height: 180, borderRadius: radius.md, pointerEvents: 'none' },
});
