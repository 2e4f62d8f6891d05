import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimitContext } from '../../components/FontScaleLimitContext';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  shadow,
  spacing,
  useTheme,
} from '../../libs/theme';

const MIN_MAP_HEIGHT = 130;
/** The window height that the content and the footer need before the map grows. */
const PANEL_HEIGHTS = { summary: 460, full: 580 };

interface DetailLayoutProps {
  panelSize: keyof typeof PANEL_HEIGHTS;
  map: ReactNode;
  mapActions?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function DetailLayout({
  panelSize,
  map,
  mapActions,
  footer,
  children,
}: DetailLayoutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const mapHeight = Math.max(
    windowHeight - PANEL_HEIGHTS[panelSize],
    insets.top + MIN_MAP_HEIGHT,
  );
  const background = { backgroundColor: colors.background };

  return (
    <View style={[styles.fill, background, { paddingBottom: insets.bottom }]}>
      <View style={{ height: mapHeight + radius.lg }}>
        {map}
        <View style={[styles.mapBar, { top: insets.top + spacing.sm }]}>
          <IconButton
            icon="chevron-back"
            variant="floating"
            label={t('actions.back')}
            onPress={navigation.goBack}
            style={styles.backButton}
          />
          {mapActions}
        </View>
      </View>
      <View style={[styles.fill, styles.panel, background]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <OfflineBanner style={styles.banner} />
          {children}
        </ScrollView>
      </View>
      <View
        style={[styles.footer, background, { borderTopColor: colors.border }]}
      >
        <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
          {footer}
        </FontScaleLimitContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mapBar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  backButton: { marginRight: 'auto' },
  panel: {
    ...shadow.sheet,
    marginTop: -radius.lg,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  banner: { borderRadius: radius.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
  },
});
