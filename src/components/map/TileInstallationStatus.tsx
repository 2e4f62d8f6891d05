import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  shadow,
  spacing,
  useTheme,
} from '../../libs/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import type { TileInstallationState } from './tileInstallation';

interface TileInstallationStatusProps {
  state: Exclude<TileInstallationState, { status: 'installed' }>;
  onRetry(): void;
}

export function TileInstallationStatus({
  state,
  onRetry,
}: TileInstallationStatusProps) {
  const { t } = useTranslation(['baseMap', 'common']);
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.background }];

  if (state.status === 'failed') {
    return (
      <View style={[cardStyle, styles.failureCard]}>
        <AppText
          role="alert"
          variant="subhead"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('installFailed')}
        </AppText>
        <Button
          label={t('common:actions.retry')}
          variant="accent"
          size="small"
          onPress={onRetry}
        />
      </View>
    );
  }
  if (state.progress === null) {
    return null;
  }
  return (
    <View style={[cardStyle, styles.progressCard]}>
      <AppText
        variant="subheadStrong"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('installing')}
      </AppText>
      <ProgressBar progress={state.progress} label={t('installing')} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '86%', borderRadius: radius.md, ...shadow.floating },
  progressCard: { maxWidth: 240, padding: spacing.lg, gap: spacing.md },
  failureCard: {
    maxWidth: 320,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
});
