import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Arrows from '../../assets/images/deposit-mark.svg';
import { useTheme } from '../libs/theme';
import { formatMoney } from '../libs/utils/formatNumber.utils';
import { AppText } from './AppText';

const ASPECT_RATIO = 160 / 110;

// The mark is printed in Polish, whatever the app's language.
const MARK_WORD = 'KAUCJA';

interface DepositMarkProps {
  width?: number;
  /** In PLN. */
  amount?: number;
}

export function DepositMark({ width = 120, amount = 0.5 }: DepositMarkProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = width / ASPECT_RATIO;

  return (
    <View accessible role="img" aria-label={t('depositMark')} style={{ width }}>
      <Arrows width={width} height={height} color={colors.text} />
      <View style={[StyleSheet.absoluteFill, styles.texts]}>
        <AppText
          variant="title"
          align="center"
          allowFontScaling={false}
          style={{ fontSize: width * 0.16, lineHeight: width * 0.2 }}
        >
          {MARK_WORD}
          {'\n'}
          {formatMoney(amount, 'pl')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: 'center', justifyContent: 'center' },
});
