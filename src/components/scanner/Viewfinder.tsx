import { barcodeSchema, createScanFilter } from '@kapsel/domain/products';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BarcodeRead } from '../../device/camera/camera.types';
import { useDevice } from '../../device/DeviceContext';
import { useIsForeground } from '../../libs/hooks/useIsForeground';
import { radius, spacing, useTheme } from '../../libs/theme';
import { IconButton } from '../IconButton';

interface ViewfinderProps {
  isPaused: boolean;
  /** Buttons opposite the torch. */
  controls: ReactNode;
  onScan(barcode: string): void;
  onUnavailable(): void;
}

/** Fills its parent with the camera image. */
export function Viewfinder({
  isPaused,
  controls,
  onScan,
  onUnavailable,
}: ViewfinderProps) {
  const { t } = useTranslation('scanner');
  const { colors } = useTheme();
  const { CameraView, haptics } = useDevice();
  const insets = useSafeAreaInsets();
  const isActive = useIsForeground() && !isPaused;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [filterScan] = useState(createScanFilter);

  function handleReads(reads: BarcodeRead[]) {
    const barcodes = reads.flatMap(
      ({ value }) => barcodeSchema.safeParse(value).data ?? [],
    );
    const barcode = filterScan(barcodes, Date.now());
    if (barcode) {
      haptics.trigger('success');
      onScan(barcode);
    }
  }

  return (
    <View style={[styles.viewfinder, { paddingTop: insets.top + spacing.sm }]}>
      <StatusBar barStyle="light-content" />
      <CameraView
        isActive={isActive}
        isTorchOn={isTorchOn && isActive}
        onBarcodesRead={handleReads}
        onUnavailable={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.controls}>
        {controls}
        <IconButton
          variant="floating"
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t('torch')}
          isSelected={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </View>
      <View style={styles.frameArea}>
        <View style={[styles.frame, { borderColor: colors.action }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The panel below overlaps the image by its corner radius.
  viewfinder: { flex: 1, paddingBottom: radius.lg },
  controls: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  torch: { marginLeft: 'auto' },
  frameArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  frame: {
    flex: 1,
    width: '66%',
    maxHeight: 140,
    borderWidth: 3,
    borderRadius: radius.lg,
  },
});
