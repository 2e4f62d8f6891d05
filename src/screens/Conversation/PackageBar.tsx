import type { PackageListing } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ContainerThumbnail } from '../../components/ContainerThumbnail';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../libs/i18n';
import { MAX_BAR_FONT_SCALE, spacing, useTheme } from '../../libs/theme';

interface PackageBarProps {
  listing: PackageListing;
  isReserved: boolean;
  now: number;
  onPress(): void;
}

export function PackageBar({
  listing,
  isReserved,
  now,
  onPress,
}: PackageBarProps) {
  const { t } = useTranslation('messages');
  const { colors } = useTheme();
  const format = useFormat();
  const title = t('packageSummary', { value: format.money(listing.estValue) });
  const status = isReserved
    ? t('reservedUntil', {
        deadline: format.deadline(listing.reservedUntil, now),
      })
    : t('reservationOver');

  return (
    <Touchable
      aria-label={`${title}, ${status}`}
      onPress={onPress}
      style={[styles.bar, { borderBottomColor: colors.border }]}
    >
      <ContainerThumbnail counts={listing.counts} size={40} />
      <View style={styles.texts}>
        <AppText
          variant="subheadStrong"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="footnote"
          tone="muted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {status}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  texts: { flex: 1 },
});
