import { getTotalCount, getWeightGrams } from '@kapsel/domain/containers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountsSummary } from '../../components/CountsSummary';
import { useProfile } from '../../libs/hooks/useProfile';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';

export function ReturnTotals() {
  const { t } = useTranslation(['returns', 'common']);
  const format = useFormat();
  const { returnedValue, returnedCounts } = useProfile();
  const weight = format.weight(getWeightGrams(returnedCounts));

  return (
    <View style={styles.totals}>
      <Card tone="accent">
        <AppText variant="footnoteStrong" tone="accent">
          {t('history.total')}
        </AppText>
        <AppText variant="largeTitle" isTabular>
          {format.money(returnedValue)}
        </AppText>
        <AppText variant="subhead">
          {joinTextParts(
            t('common:containerCount', {
              count: getTotalCount(returnedCounts),
            }),
            t('history.weight', { weight }),
          )}
        </AppText>
      </Card>
      <CountsSummary counts={returnedCounts} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.sm, marginBottom: spacing.md },
});
