import type { Profile } from '@kapsel/domain/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormat } from '../../libs/i18n';
import { MAX_BAR_FONT_SCALE, spacing, useTheme } from '../../libs/theme';

export function ProfileStats({ profile }: { profile: Profile }) {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const format = useFormat();
  const stats = [
    {
      name: 'given',
      value: format.number(profile.givenCount),
      caption: t('stats.given', { count: profile.givenCount }),
    },
    {
      name: 'collected',
      value: format.number(profile.collectedCount),
      caption: t('stats.collected', { count: profile.collectedCount }),
    },
    {
      name: 'returned',
      value: format.compactMoney(profile.returnedValue),
      caption: t('stats.returned'),
    },
  ] as const;

  return (
    <Card style={styles.card}>
      {stats.map(({ name, value, caption }, index) => (
        <View
          key={name}
          accessible
          aria-label={t(`stats.${name}Label`, { value })}
          style={[
            styles.stat,
            index > 0 && styles.divider,
            { borderLeftColor: colors.borderStrong },
          ]}
        >
          <AppText
            variant="title"
            tone="accent"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {value}
          </AppText>
          <AppText
            variant="footnote"
            tone="muted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {caption}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  stat: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  divider: { borderLeftWidth: 1 },
});
