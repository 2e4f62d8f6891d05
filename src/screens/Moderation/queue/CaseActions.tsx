import {
  type CaseDecision,
  type FlagCase,
  getAvailableDecisions,
} from '@kapsel/domain/flags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../libs/hooks/useIsOnline';
import { useErrorMessage } from '../../../libs/i18n';
import { spacing } from '../../../libs/theme';

interface CaseActionsProps {
  flagCase: FlagCase;
  pendingDecision: CaseDecision | null;
  error: unknown;
  onDecide(decision: CaseDecision): void;
}

function getLabelKey({ content, hiddenAt }: FlagCase, decision: CaseDecision) {
  if (content.type === 'pickup') {
    return 'close';
  }
  return decision === 'hide' && hiddenAt !== null ? 'keepHidden' : decision;
}

export function CaseActions({
  flagCase,
  pendingDecision,
  error,
  onDecide,
}: CaseActionsProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [isConfirmingHide, setIsConfirmingHide] = useState(false);
  const decisions = getAvailableDecisions(flagCase);
  const isPackage = flagCase.content.type === 'package';

  function selectDecision(decision: CaseDecision) {
    if (decision === 'hide' && flagCase.hiddenAt === null) {
      setIsConfirmingHide(true);
    } else {
      onDecide(decision);
    }
  }

  function confirmHide() {
    setIsConfirmingHide(false);
    onDecide('hide');
  }

  return (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          message={t('common:offline.actionUnavailable')}
        />
      )}
      {isOnline && error !== undefined && (
        <Notice tone="error" message={getErrorMessage(error)} />
      )}
      <View style={styles.buttons}>
        {decisions.map((decision, index) => (
          <Button
            key={decision}
            variant={index === decisions.length - 1 ? 'primary' : 'secondary'}
            label={t(`case.${getLabelKey(flagCase, decision)}`)}
            isLoading={pendingDecision === decision}
            isDisabled={!isOnline || (pendingDecision ?? decision) !== decision}
            onPress={() => selectDecision(decision)}
            style={styles.button}
          />
        ))}
      </View>
      <ConfirmSheet
        isOpen={isConfirmingHide}
        title={t('case.hideTitle')}
        message={t(
          isPackage ? 'case.hidePackageMessage' : 'case.hideReportMessage',
        )}
        confirmLabel={t('case.hide')}
        isDestructive
        onConfirm={confirmHide}
        onClose={() => setIsConfirmingHide(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' },
});
