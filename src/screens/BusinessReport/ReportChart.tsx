import {
  type BusinessReport,
  getBucketUnit,
  type ReportPeriod,
} from '@kapsel/domain/reports';
import { getQuarter } from 'date-fns/getQuarter';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormat } from '../../libs/i18n';
import { spacing, useTheme } from '../../libs/theme';

const MAX_BAR_HEIGHT = 92;
const EMPTY_BAR_HEIGHT = 3;
/** With more bars than this, labels are shortened and only the tallest has its value. */
const MAX_LABELLED_BAR_COUNT = 6;

export function ReportChart({ report }: { report: BusinessReport }) {
  const { t } = useTranslation('report');
  const { colors } = useTheme();
  const format = useFormat();
  const unit = getBucketUnit(report.period);
  const values = report.buckets.map(bucket => bucket.estValue);
  const maxValue = Math.max(...values);
  const isDense = values.length > MAX_LABELLED_BAR_COUNT;

  function getAxisLabel({ from, to }: ReportPeriod): string {
    const start = parseISO(from);
    if (unit === 'quarter') {
      return t('quarterShort', {
        quarter: getQuarter(start),
        year: start.getFullYear(),
      });
    }
    if (unit === 'month') {
      return isDense
        ? String(start.getMonth() + 1)
        : format.month(start.getTime()).slice(0, 3);
    }
    return from === to || isDense
      ? String(start.getDate())
      : `${start.getDate()}–${parseISO(to).getDate()}`;
  }

  return (
    <View style={styles.chart}>
      {report.buckets.map(({ period, estValue }, index) => (
        <View
          key={period.from}
          accessible
          role="img"
          aria-label={t('barLabel', {
            from: format.dayMonth(parseISO(period.from).getTime()),
            to: format.dayMonth(parseISO(period.to).getTime()),
            value: format.money(estValue),
          })}
          style={styles.column}
        >
          {estValue > 0 && (!isDense || index === values.indexOf(maxValue)) && (
            <AppText
              variant="caption"
              tone="muted"
              align="center"
              allowFontScaling={false}
              style={styles.label}
            >
              {format.compactMoney(Math.round(estValue))}
            </AppText>
          )}
          <View
            style={[
              styles.bar,
              {
                height:
                  EMPTY_BAR_HEIGHT + (estValue / maxValue) * MAX_BAR_HEIGHT,
                backgroundColor:
                  estValue > 0 ? colors.accent : colors.borderStrong,
              },
            ]}
          />
          <AppText
            variant="caption"
            tone="muted"
            align="center"
            allowFontScaling={false}
            style={styles.label}
          >
            {getAxisLabel(period)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: spacing.md,
  },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.xs },
  bar: { width: '80%', borderRadius: 6 },
  label: { width: 72, fontWeight: '400' },
});
