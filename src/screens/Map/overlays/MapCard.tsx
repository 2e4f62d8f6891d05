import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { Illustration } from '../../../components/Illustration';
import type { Suggestion } from '../../../components/nearby/suggestion.types';
import { radius, shadow, spacing, useTheme } from '../../../libs/theme';

const MAX_HEIGHT_RATIO = 0.55;
/** The width, at the default text size, that leaves room for the illustration. */
const MIN_ILLUSTRATED_WIDTH = 350;

interface MapCardProps extends Suggestion {
  onDismiss(): void;
}

/** A suggestion that floats above the map without blocking it. */
export function MapCard({
  illustration,
  title,
  message,
  primaryAction,
  secondaryAction,
  onDismiss,
}: MapCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const maxHeight = height * MAX_HEIGHT_RATIO;

  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.background,
          borderColor: colors.borderStrong,
        },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          {width / fontScale >= MIN_ILLUSTRATED_WIDTH && (
            <Illustration name={illustration} width={76} />
          )}
          <View style={styles.texts}>
            <AppText role="heading" variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="subhead" tone="muted">
              {message}
            </AppText>
          </View>
        </View>
        <ButtonRow>
          <Button {...primaryAction} size="small" />
          {secondaryAction && (
            <Button {...secondaryAction} variant="secondary" size="small" />
          )}
        </ButtonRow>
        <IconButton
          icon="close"
          label={t('actions.close')}
          color={colors.textMuted}
          onPress={onDismiss}
          style={styles.closeButton}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow.floating,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.lg,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  title: { marginRight: spacing.xl },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
