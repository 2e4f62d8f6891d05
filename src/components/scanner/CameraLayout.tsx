import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  palettes,
  radius,
  spacing,
  useTheme,
  MAX_BAR_FONT_SCALE,
} from '../../libs/theme';
import { FontScaleLimitContext } from '../FontScaleLimitContext';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { ManualEntryForm } from './ManualEntryForm';
import type { CameraAccess } from './useCameraAccess';
import type { ManualEntry } from './useManualEntry';
import { Viewfinder } from './Viewfinder';

interface CameraLayoutProps {
  camera: CameraAccess;
  manualEntry: ManualEntry;
  onScan(barcode: string): void;
  /** Adds a close button. */
  onClose?(): void;
  isPaused?: boolean;
  /** Gives most of the height to the camera instead of the panel. */
  isPanelLow?: boolean;
  /** A change scrolls the panel back to its top. */
  contentKey?: string | null;
  /** The tab bar applies the bottom safe area inset itself. */
  hasTabBar?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The viewfinder above a panel that shows `children`. */
export function CameraLayout({
  camera,
  manualEntry,
  onScan,
  onClose,
  isPaused = false,
  isPanelLow = false,
  contentKey,
  hasTabBar = false,
  footer,
  children,
}: CameraLayoutProps) {
  const { t } = useTranslation(['scanner', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  const controls = (
    <>
      {onClose && (
        <IconButton
          variant="floating"
          icon="close"
          label={t('common:actions.close')}
          onPress={onClose}
        />
      )}
      <IconButton
        variant="floating"
        icon="keypad-outline"
        label={t('manual.open')}
        onPress={() => manualEntry.setIsSheetOpen(true)}
      />
    </>
  );

  return (
    <View style={styles.screen}>
      <View style={styles.cameraArea}>
        {/* Unmounting releases the camera for a screen that opens above. */}
        {isFocused && camera.isReady && (
          <Viewfinder
            isPaused={isPaused || manualEntry.isSheetOpen}
            controls={controls}
            onScan={onScan}
            onUnavailable={camera.reportFailure}
          />
        )}
      </View>
      <View
        style={[
          styles.panel,
          isPanelLow && styles.lowPanel,
          { backgroundColor: colors.background },
          !hasTabBar && { paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView
          key={contentKey}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, { borderTopColor: colors.border }]}>
            <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
              {footer}
            </FontScaleLimitContext>
          </View>
        ) : null}
      </View>
      <Sheet
        isOpen={manualEntry.isSheetOpen}
        title={t('manual.open')}
        onClose={() => manualEntry.setIsSheetOpen(false)}
      >
        <ManualEntryForm {...manualEntry.formProps} isPrimary />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.card },
  cameraArea: { flex: 1, marginBottom: -radius.lg },
  panel: {
    maxHeight: '72%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  lowPanel: { maxHeight: '40%' },
  content: { gap: spacing.md, padding: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
