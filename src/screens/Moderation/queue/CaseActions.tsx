import {
  type CaseDecision,
  type FlagCase,
  getAvailableDecisions,
} from '@kapsel/domain/flags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { SubmitNotice } from '../../../components/SubmitNotice';
import { useIsOnline } from '../../../libs/hooks/useIsOnline';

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
  const { t } = useTranslation('moderation');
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
      <SubmitNotice error={error} />
      <ButtonRow>
        {decisions.map((decision, index) => (
          <Button
            key={decision}
            variant={index === decisions.length - 1 ? 'primary' : 'secondary'}
            label={t(`case.${getLabelKey(flagCase, decision)}`)}
            isLoading={pendingDecision === decision}
            isDisabled={!isOnline || (pendingDecision ?? decision) !== decision}
            onPress={() => selectDecision(decision)}
          />
        ))}
      </ButtonRow>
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
