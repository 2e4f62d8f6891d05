import type { Coordinates } from '@kapsel/domain/geo';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '../../libs/hooks/useNow';
import { sizes, spacing, useHasLargeText } from '../../libs/theme';
import type { MapLayer } from '../../store/map/map.slice';
import { useMachineLayer } from './layers/useMachineLayer';
import { usePackageLayer } from './layers/usePackageLayer';
import { MapCanvas } from './MapCanvas';
import { MapFooter } from './overlays/MapFooter';
import { MapStatus } from './overlays/MapStatus';
import { MapToolbar } from './overlays/MapToolbar';
import { LayerSheets } from './sheets/LayerSheets';
import { useMapCamera } from './useMapCamera';
import { useMapSelection } from './useMapSelection';

const BUTTON_ROW_HEIGHT = sizes.touchTarget + 2 * spacing.lg;

interface MapContentProps {
  layer: MapLayer;
  onLayerChange(layer: MapLayer): void;
  onOpenList(center: Coordinates): void;
}

export function MapContent({
  layer,
  onLayerChange,
  onOpenList,
}: MapContentProps) {
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const now = useNow();
  const camera = useMapCamera();
  const selection = useMapSelection(layer);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [sheetContentHeight, setSheetContentHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);

  const shownOptions = {
    viewport: camera.viewport,
    selectedId: selection.pinId,
    now,
  };
  const hiddenOptions = { viewport: null, selectedId: null, now };
  const hasPackages = layer === 'packages';
  const packages = usePackageLayer(hasPackages ? shownOptions : hiddenOptions);
  const machines = useMachineLayer(hasPackages ? hiddenOptions : shownOptions);
  const view = hasPackages ? packages : machines;

  const isSheetOpen = selection.pinId !== null;
  const heightBelowToolbar = height - insets.top - BUTTON_ROW_HEIGHT;
  const sheetHeight = Math.min(sheetContentHeight, heightBelowToolbar);
  const coveredHeight = isSheetOpen ? sheetHeight : cardHeight;

  // With large text the toolbar wraps into the buttons' column.
  const wrappedRowHeight = hasLargeText ? BUTTON_ROW_HEIGHT : 0;
  const freeHeight = heightBelowToolbar - wrappedRowHeight - coveredHeight;
  const isToolbarCovered = isSheetOpen && hasLargeText && freeHeight < 0;

  function selectPin(pinId: string, coordinates: Coordinates) {
    selection.selectPin(pinId);
    camera.moveAboveSheet(coordinates);
  }

  return (
    <View
      style={styles.container}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <MapCanvas
        layer={layer}
        view={view}
        camera={camera}
        selection={selection}
        attributionInset={coveredHeight}
        onSelectPin={selectPin}
      />
      <View
        pointerEvents="box-none"
        style={[
          styles.header,
          { top: insets.top + spacing.sm },
          isToolbarCovered && styles.hidden,
        ]}
      >
        <MapToolbar
          layer={layer}
          onLayerChange={onLayerChange}
          onOpenList={() => onOpenList(camera.center)}
        />
        {!isSheetOpen && (
          <MapStatus
            layer={layer}
            view={view}
            camera={camera}
            hasRoomForHint={!hasLargeText || cardHeight === 0}
          />
        )}
      </View>
      <MapFooter
        layer={layer}
        view={view}
        camera={camera}
        sheetHeight={isSheetOpen ? sheetHeight : null}
        hasRoomForButtons={freeHeight >= BUTTON_ROW_HEIGHT}
        onCardHeightChange={setCardHeight}
        onCloseSheet={selection.clear}
      />
      <LayerSheets
        layer={layer}
        packages={packages}
        machines={machines}
        selection={selection}
        now={now}
        maxHeight={heightBelowToolbar}
        onHeightChange={setSheetContentHeight}
        onSelectPin={selectPin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
  },
  hidden: { display: 'none' },
});
