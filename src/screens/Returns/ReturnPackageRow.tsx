import { getTotalCount } from '@kapsel/domain/containers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ContainerThumbnail } from '../../components/ContainerThumbnail';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../libs/i18n';
import { radius, spacing, useHasLargeText, useTheme } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';
import type { MyPackage } from '../../store/myPackages.types';

interface ReturnPackageRowProps {
  item: MyPackage;
  isSelected: boolean;
  onToggle(): void;
}

export function ReturnPackageRow({
  item: { listing, details },
  isSelected,
  onToggle,
}: ReturnPackageRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const borderColor = isSelected ? colors.text : colors.card;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
      style={[styles.row, { backgroundColor: colors.card, borderColor }]}
    >
      {!hasLargeText && (
        <ContainerThumbnail counts={listing.counts} size={48} />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" isTabular>
          {format.money(listing.estValue)}
        </AppText>
        <AppText variant="footnote" tone="muted">
          {joinTextParts(
            details?.addressLabel ?? listing.areaLabel,
            t('containerCount', { count: getTotalCount(listing.counts) }),
          )}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={24}
        color={isSelected ? colors.text : colors.textMuted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  texts: { flex: 1 },
});
