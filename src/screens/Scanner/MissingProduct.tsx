import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DepositMark } from '../../components/DepositMark';
import { Notice } from '../../components/Notice';
import { ProductHeading } from '../../components/scanner/ProductHeading';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing, useHasLargeText } from '../../libs/theme';

interface MissingProductProps {
  barcode: string;
  status: 'unknown' | 'mistyped' | 'unavailable';
}

export function MissingProduct({ barcode, status }: MissingProductProps) {
  const { t } = useTranslation(['scanner', 'validation']);
  const title = t(`result.${status}`);
  const hasLargeText = useHasLargeText();
  useAnnouncement(title);

  return (
    <>
      <ProductHeading material={null} title={title} barcode={barcode} />
      {status === 'unavailable' && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('result.unavailableHint')}
        />
      )}
      {status === 'mistyped' ? (
        <Notice tone="warning" message={t('validation:invalid_check_digit')} />
      ) : (
        <Card style={[styles.mark, hasLargeText && styles.stackedMark]}>
          <DepositMark width={92} />
          <AppText variant="subhead" style={styles.hint}>
            {t('result.markHint')}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  stackedMark: { flexDirection: 'column' },
  hint: { flexShrink: 1 },
});
