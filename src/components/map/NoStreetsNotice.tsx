import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, shadow, spacing, useTheme } from '../../libs/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Explains the enlarged tiles. It does not scale, so that it covers no pin. */
export function NoStreetsNotice() {
  const { t } = useTranslation('baseMap');
  const { colors } = useTheme();

  return (
    <View style={[styles.notice, { backgroundColor: colors.background }]}>
      <Icon name="map-outline" size={14} color={colors.textMuted} />
      <AppText variant="footnote" allowFontScaling={false}>
        {t('noStreets')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...shadow.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    margin: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
