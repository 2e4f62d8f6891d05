import { useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes.types';
import { DeletionCodeStep } from './DeletionCodeStep';
import { DeletionSummaryStep } from './DeletionSummaryStep';

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>) {
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const stepProps = { onCodeSent: setChallengeId, onCancel: navigation.goBack };

  return challengeId === null ? (
    <DeletionSummaryStep {...stepProps} />
  ) : (
    <DeletionCodeStep challengeId={challengeId} {...stepProps} />
  );
}
