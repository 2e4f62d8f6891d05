import {
  circle as createCircle,
  layerGroup,
  polyline,
  type Layer,
  type Map as LeafletMap,
} from 'leaflet';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type CSSProperties,
} from 'react';
import { View } from 'react-native';
import { getFittingCamera } from '../../../src/device/map/camera.utils';
import type {
  MapCircle,
  MapLine,
  MapViewProps,
} from '../../../src/device/map/map.types';
import {
  CIRCLE_STROKE_WIDTH,
  LINE_STROKE_WIDTH,
} from '../../../src/device/map/mapSettings';
import {
  TILE_LAYERS,
  type ColorScheme,
} from '../../../src/device/map/tileLayers';
import { ArchiveTileLayer } from './ArchiveTileLayer';
import { PreviewClusters } from './PreviewClusters';
import { PreviewMarker } from './PreviewMarker';
import { useLeafletMap } from './useLeafletMap';

const UNCLUSTERED_Z_INDEX_OFFSET = 10_000;

function createTileLayers(colorScheme: ColorScheme): Layer {
  return layerGroup(
    TILE_LAYERS.map(
      (layer, index) => new ArchiveTileLayer(layer, colorScheme, index),
    ),
  );
}

function createCircleLayer(circle: MapCircle): Layer {
  return createCircle(circle.center, {
    radius: circle.radiusMeters,
    color: circle.strokeColor,
    weight: CIRCLE_STROKE_WIDTH,
    fillColor: circle.fillColor,
    fillOpacity: 1,
    interactive: false,
  });
}

function createLineLayer(line: MapLine): Layer {
  return polyline([...line.points], {
    color: line.color,
    weight: LINE_STROKE_WIDTH,
    interactive: false,
  });
}

function useLayer<Source>(
  map: LeafletMap | null,
  source: Source | undefined,
  createLayer: (source: Source) => Layer,
) {
  const layer = useMemo(
    () => (source === undefined ? null : createLayer(source)),
    [source, createLayer],
  );
  useEffect(() => {
    if (!map || !layer) {
      return;
    }
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
}

/** The browser's stand-in for the phone's map, on the same tile pack. */
export function PreviewMapView(props: MapViewProps) {
  const { ref, colorScheme, clustering, markers, onMarkerPress } = props;
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const { map, viewport, moveTo } = useLeafletMap(container, props);

  useLayer(map, colorScheme, createTileLayers);
  useLayer(map, props.circle, createCircleLayer);
  useLayer(map, props.line, createLineLayer);

  useImperativeHandle(
    ref,
    () => ({
      moveTo,
      fitCoordinates(points) {
        if (container && points.length > 0) {
          const { clientWidth: width, clientHeight: height } = container;
          moveTo(getFittingCamera(points, { width, height }));
        }
      },
    }),
    [container, moveTo],
  );

  return (
    <View style={props.style}>
      <div ref={setContainer} style={containerStyle} />
      {map && viewport && clustering && (
        <PreviewClusters
          map={map}
          viewport={viewport}
          clustering={clustering}
          onMarkerPress={onMarkerPress}
        />
      )}
      {map &&
        markers?.map(marker => (
          <PreviewMarker
            key={marker.id}
            map={map}
            marker={marker}
            zIndexOffset={
              marker.isBelowPins
                ? -UNCLUSTERED_Z_INDEX_OFFSET
                : UNCLUSTERED_Z_INDEX_OFFSET
            }
            onPress={onMarkerPress}
          />
        ))}
    </View>
  );
}

const containerStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: 'none',
};
