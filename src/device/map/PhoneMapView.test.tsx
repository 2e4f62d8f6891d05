import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import { Marker, UrlTile } from 'react-native-maps';
import type { MapHandle, MapMarker, MapViewProps } from './map.types';
import { PhoneMapView } from './PhoneMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
}));

// The clustering library is the real one; only the native views are replaced.
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function NativeMap({ ref, ...props }: { ref: never }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="native-map" {...props} />;
  }
  return {
    __esModule: true,
    default: NativeMap,
    Marker: jest.fn(({ children, onPress }) => (
      <View onPress={onPress}>{children}</View>
    )),
    UrlTile: () => null,
    Circle: () => null,
    Polyline: () => null,
  };
});

const CENTER = { lat: 52.2394, lng: 21.0259 };

function buildMarker(id: string, latOffset = 0): MapMarker {
  return {
    id,
    coordinates: { lat: CENTER.lat + latOffset, lng: CENTER.lng },
    content: <Text>{id}</Text>,
    accessibilityLabel: id,
    anchor: 'center',
  };
}

function renderCluster(markerCount: number) {
  return <Text>{markerCount}</Text>;
}

function buildClustering(markers: MapMarker[]) {
  return {
    markers,
    renderCluster,
    getClusterLabel: (markerCount: number) => `${markerCount} pins`,
    onClusterPress: jest.fn(),
  };
}

function buildMap(props: Partial<MapViewProps>) {
  return (
    <PhoneMapView
      initialCamera={{ center: CENTER, zoom: 15 }}
      colorScheme="light"
      isInteractive
      {...props}
    />
  );
}

function renderMap(props: Partial<MapViewProps> = {}) {
  render(buildMap(props));
  fireEvent(screen.getByTestId('phone-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}

function emitMapEvent(handlerName: string, event?: object) {
  act(() => screen.getByTestId('native-map').props[handlerName](event));
}

function getTileSetNames() {
  return screen
    .UNSAFE_getAllByType(UrlTile)
    .map(tile => tile.props.tileCachePath.split('/').pop());
}

afterEach(() => jest.clearAllMocks());

test('stacks the tile layers of the colour scheme', () => {
  renderMap({ colorScheme: 'dark' });

  expect(getTileSetNames()).toEqual([
    'dark-overview',
    'dark-backdrop',
    'dark-city',
  ]);
});

test('keeps the backdrop off the overview on Android', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  renderMap({ initialCamera: { center: CENTER, zoom: 11 } });

  expect(getTileSetNames()).toEqual(['light-overview']);
  platform.restore();
});

test('reports the initial viewport once the map is ready', () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });

  emitMapEvent('onMapReady');

  expect(onViewportChange).toHaveBeenCalledWith(
    expect.objectContaining({ center: CENTER, zoom: 15 }),
  );
});

test('defers a camera move until the map is ready', () => {
  const ref = createRef<MapHandle>();
  renderMap({ ref });

  ref.current?.moveTo({ center: { lat: 50, lng: 20 }, zoom: 12 });
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  emitMapEvent('onMapReady');

  expect(mockAnimateToRegion.mock.calls[0][0]).toMatchObject({
    latitude: 50,
    longitude: 20,
  });
});

test('returns to the area of the tiles after a pan beyond it', () => {
  renderMap();
  emitMapEvent('onMapReady');

  emitMapEvent('onRegionChangeComplete', {
    latitude: 52.5,
    longitude: 13.4,
    latitudeDelta: 0.1,
    longitudeDelta: 0.1,
  });

  expect(mockAnimateToRegion.mock.calls[0][0]).toMatchObject({
    latitude: 52.5,
    longitude: 14.1,
  });
});

test('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ clustering: buildClustering([buildMarker('a')]), onMarkerPress });

  fireEvent.press(screen.getByRole('button', { name: 'a' }));

  expect(onMarkerPress).toHaveBeenCalledWith('a');
});

test('does not report a marker press as a press on the map', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  emitMapEvent('onPress', { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

test('reports all 32 markers of a cluster at one coordinate', () => {
  const ids = Array.from({ length: 32 }, (_, index) => `marker-${index}`);
  const clustering = buildClustering(ids.map(id => buildMarker(id)));
  renderMap({ clustering, initialCamera: { center: CENTER, zoom: 17 } });

  fireEvent.press(screen.getByRole('button', { name: '32 pins' }));

  expect(clustering.onClusterPress.mock.calls[0][0].sort()).toEqual(ids.sort());
});

test('never clusters the markers given outside `clustering`', () => {
  renderMap({
    clustering: buildClustering([buildMarker('a')]),
    markers: [buildMarker('user')],
  });

  expect(screen.getByRole('button', { name: 'a' })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'user' })).toBeTruthy();
});

test('re-renders only the marker that changed', () => {
  const unchanged = [
    buildMarker('a'),
    buildMarker('b'),
    buildMarker('c', 0.003),
  ];
  renderMap({
    clustering: buildClustering([...unchanged, buildMarker('d', -0.003)]),
  });
  jest.mocked(Marker).mockClear();

  screen.rerender(
    buildMap({
      clustering: buildClustering([...unchanged, buildMarker('d', -0.003)]),
    }),
  );

  expect(
    jest.mocked(Marker).mock.calls.map(([props]) => props.identifier),
  ).toEqual(['d']);
});

test('keeps the cluster index when an unclustered marker moves', () => {
  const clustering = buildClustering([buildMarker('a')]);
  const getClusterIndex = () =>
    screen.UNSAFE_root.find(node => 'superClusterRef' in node.props).props
      .superClusterRef.current;
  renderMap({ clustering, markers: [buildMarker('user')] });
  const initialIndex = getClusterIndex();

  screen.rerender(
    buildMap({ clustering, markers: [buildMarker('user', 0.001)] }),
  );

  expect(getClusterIndex()).toBe(initialIndex);
});
