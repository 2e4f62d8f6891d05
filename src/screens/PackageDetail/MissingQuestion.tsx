import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { ActionButton } from './ActionButton';
import { useGiverActions } from './usePackageActions';

interface MissingQuestionProps {
  packageId: string;
  reportedAt: number;
  now: number;
}

export function MissingQuestion({
  packageId,
  reportedAt,
  now,
}: MissingQuestionProps) {
  const { t } = useTranslation('packages');
  const format = useFormat();
  const actions = useGiverActions(packageId);

  return (
    <Card tone="warning" style={styles.card}>
      <AppText role="heading" variant="bodyStrong" tone="warning">
        {t('missing.question')}
      </AppText>
      <AppText variant="subhead" style={styles.explanation}>
        {t('missing.explanation', { age: format.age(reportedAt, now) })}
      </AppText>
      <ButtonRow>
        <ActionButton action={actions.confirmPresent} size="small" />
        <ActionButton
          action={actions.confirmGone}
          variant="secondary"
          size="small"
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  explanation: { marginBottom: spacing.sm },
});
