import type { Inspectorate } from '@kapsel/domain/inspectorates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { useOpenWebsite } from '../../components/useOpenWebsite';
import {
  MAX_BAR_FONT_SCALE,
  sizes,
  spacing,
  useHasLargeText,
  useTheme,
} from '../../libs/theme';
import { capitalizeText } from '../../libs/utils/text.utils';

interface InspectorateCardProps {
  inspectorate: Inspectorate;
  isOwnRegion?: boolean;
  onPress(): void;
}

export function InspectorateCard({
  inspectorate,
  isOwnRegion,
  onPress,
}: InspectorateCardProps) {
  const { t } = useTranslation('inspectorates');
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const openWebsite = useOpenWebsite();
  const { voivodeship, name, email, emailVerified, website } = inspectorate;

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('writeHint')}
        onPress={() => onPress()}
        style={styles.contact}
      >
        <View style={styles.texts}>
          <View style={styles.headline}>
            <AppText
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.region}
            >
              {capitalizeText(voivodeship)}
            </AppText>
            {isOwnRegion && (
              <StatusChip
                label={t('ownRegion')}
                tone="accent"
                icon="location"
              />
            )}
          </View>
          <AppText variant="footnote" tone="muted">
            {name}
          </AppText>
          <AppText variant="subhead">{email}</AppText>
        </View>
        {!hasLargeText && <Icon name="mail-outline" />}
      </Touchable>
      {!emailVerified && (
        <Touchable
          role="link"
          onPress={() => openWebsite(website)}
          style={[styles.warning, { borderTopColor: colors.borderStrong }]}
        >
          <AppText variant="footnote" tone="warning" style={styles.texts}>
            {t('unverified')}
          </AppText>
          <Icon name="open-outline" size={18} color={colors.warning} />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  contact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  region: { maxWidth: '100%' },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  warning: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
