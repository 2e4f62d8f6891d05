import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimitContext } from '../../../components/FontScaleLimitContext';
import { IconButton } from '../../../components/IconButton';
import { CityPickerModal } from '../../../components/location/CityPickerModal';
import { useEmptyAreaContent } from '../../../components/nearby/useEmptyAreaContent';
import { useIsOnline } from '../../../libs/hooks/useIsOnline';
import { spacing, MAX_BAR_FONT_SCALE } from '../../../libs/theme';
import type { MapLayer } from '../../../store/map/map.slice';
import type { LayerView } from '../layers/layer.types';
import { useLocationPrompt } from '../useLocationPrompt';
import type { MapCameraControls } from '../useMapCamera';
import { MapCard } from './MapCard';

interface MapFooterProps {
  layer: MapLayer;
  view: LayerView;
  camera: MapCameraControls;
  /** Null while the sheet is closed. */
  sheetHeight: number | null;
  hasRoomForButtons: boolean;
  onCardHeightChange(height: number): void;
  onCloseSheet(): void;
}

/** The floating buttons, above the sheet or above a suggestion. */
export function MapFooter({
  layer,
  view,
  camera,
  sheetHeight,
  hasRoomForButtons,
  onCardHeightChange,
  onCloseSheet,
}: MapFooterProps) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const prompt = useLocationPrompt(camera.centerOn);
  const [dismissedHints, setDismissedHints] = useState<string[]>([]);
  const { areaContent, query } = view;
  const hint = useEmptyAreaContent(layer, areaContent === 'filtered');
  const hintKey = `${layer}:${areaContent}`;
  const isKnownEmpty =
    areaContent === 'empty' && isOnline && camera.viewport && query.isComplete;
  const hasHint =
    (isKnownEmpty || areaContent === 'filtered') &&
    !dismissedHints.includes(hintKey);

  function renderCard() {
    if (prompt.content) {
      return <MapCard {...prompt.content} onDismiss={prompt.dismiss} />;
    }
    const dismissHint = () => setDismissedHints([...dismissedHints, hintKey]);
    return hasHint ? <MapCard {...hint} onDismiss={dismissHint} /> : null;
  }

  function handleLocate() {
    onCloseSheet();
    prompt.requestLocation();
  }

  return (
    <View
      pointerEvents="box-none"
      style={[styles.footer, { bottom: sheetHeight ?? 0 }]}
    >
      {hasRoomForButtons && (
        <View pointerEvents="box-none" style={styles.buttons}>
          {layer === 'machines' && sheetHeight === null && (
            <IconButton
              icon="add"
              variant="floating"
              label={t('machines.add')}
              onPress={() => navigation.navigate('AddMachine')}
            />
          )}
          <IconButton
            icon="locate-outline"
            variant="floating"
            label={t('location.locate')}
            isDisabled={prompt.isLocating}
            onPress={handleLocate}
          />
        </View>
      )}
      <View
        pointerEvents="box-none"
        onLayout={event => onCardHeightChange(event.nativeEvent.layout.height)}
      >
        <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
          {sheetHeight === null && renderCard()}
        </FontScaleLimitContext>
      </View>
      <CityPickerModal {...prompt.cityPicker} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', left: 0, right: 0 },
  buttons: { alignSelf: 'flex-end', gap: spacing.sm, margin: spacing.lg },
});
