import type { Profile } from '@kapsel/domain/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormat } from '../../libs/i18n';
import { spacing, useTheme } from '../../libs/theme';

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
      {stats.map(({ name, value, caption }) => (
        <View
          key={name}
          accessible
          aria-label={t(`stats.${name}Label`, { value })}
          style={[styles.stat, { borderLeftColor: colors.borderStrong }]}
        >
          <AppText variant="title" tone="accent" isTabular>
            {value}
          </AppText>
          <AppText variant="footnote" tone="muted">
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
    flexWrap: 'wrap',
    rowGap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  stat: {
    flexGrow: 1,
    minWidth: '26%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    // The card clips the divider of the first figure in each row.
    marginLeft: -1,
    borderLeftWidth: 1,
  },
});
