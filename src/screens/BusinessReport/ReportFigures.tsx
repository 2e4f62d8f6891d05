import { CONTAINER_CLASSES, DEPOSIT_PLN } from '@kapsel/domain/containers';
import type { BusinessReport } from '@kapsel/domain/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ContainerIcon } from '../../components/ContainerIcon';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { ReportChart } from './ReportChart';

function FigureTile({ value, label }: { value: string; label: string }) {
  return (
    <Card style={styles.tile}>
      <AppText variant="title" isTabular>
        {value}
      </AppText>
      <AppText variant="footnote" tone="muted">
        {label}
      </AppText>
    </Card>
  );
}

export function ReportFigures({ report }: { report: BusinessReport }) {
  const { t } = useTranslation(['report', 'common']);
  const format = useFormat();
  const { counts, pickupCount } = report;

  return (
    <>
      <Card>
        <AppText variant="footnote" tone="muted">
          {t('estimatedValue')}
        </AppText>
        <AppText variant="largeTitle" isTabular>
          {format.money(report.estValue)}
        </AppText>
        <ReportChart report={report} />
      </Card>
      <View style={styles.tiles}>
        <FigureTile
          value={format.number(pickupCount)}
          label={t('pickups', { count: pickupCount })}
        />
        <FigureTile
          value={format.weight(report.weightGrams)}
          label={t('estimatedWeight')}
        />
      </View>
      <View>
        {CONTAINER_CLASSES.map(key => (
          <ListRow
            key={key}
            leading={<ContainerIcon containerClass={key} />}
            title={t(`common:containers.${key}.name`)}
            trailing={
              <View style={styles.classFigures}>
                <AppText variant="bodyStrong" isTabular>
                  {format.number(counts[key])}
                </AppText>
                <AppText variant="footnote" tone="muted" isTabular>
                  {format.money(counts[key] * DEPOSIT_PLN[key])}
                </AppText>
              </View>
            }
          />
        ))}
      </View>
      <AppText variant="footnote" tone="muted">
        {t('method')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '45%', paddingVertical: spacing.md },
  classFigures: { alignItems: 'flex-end' },
});
