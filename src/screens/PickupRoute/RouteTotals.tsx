import {
  type ContainerCounts,
  getDepositValue,
  getWeightGrams,
} from '@kapsel/domain/containers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';

interface RouteTotalsProps {
  counts: ContainerCounts;
  distanceMeters: number;
}

export function RouteTotals({ counts, distanceMeters }: RouteTotalsProps) {
  const { t } = useTranslation('route');
  const format = useFormat();

  return (
    <View style={styles.totals}>
      <AppText variant="largeTitle" isTabular>
        {format.money(getDepositValue(counts))}
      </AppText>
      <AppText variant="subhead" tone="muted">
        {joinTextParts(
          distanceMeters > 0 &&
            t('walk', { distance: format.distance(distanceMeters) }),
          t('load', { weight: format.weight(getWeightGrams(counts)) }),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { marginBottom: spacing.xs },
});
