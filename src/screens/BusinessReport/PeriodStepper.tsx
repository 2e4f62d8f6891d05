import { parseISO } from 'date-fns/parseISO';
import { getQuarter } from 'date-fns/getQuarter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useFormat } from '../../libs/i18n';
import { MAX_BAR_FONT_SCALE } from '../../libs/theme';
import type { PeriodSelection } from './usePeriodSelection';

export function PeriodStepper({ selection }: { selection: PeriodSelection }) {
  const { t } = useTranslation('report');
  const format = useFormat();
  const { mode, offset, setOffset, period } = selection;
  const start = parseISO(period.from);
  const year = start.getFullYear();

  function getTitle() {
    if (mode === 'month') {
      return format.month(start.getTime());
    }
    return mode === 'quarter'
      ? t('quarterTitle', { quarter: getQuarter(start), year })
      : year;
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('previousPeriod')}
        onPress={() => setOffset(offset - 1)}
      />
      <AppText
        role="heading"
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {getTitle()}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('nextPeriod')}
        isDisabled={offset === 0}
        onPress={() => setOffset(offset + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
