import { getAvailableDecisions } from '@kapsel/domain/flags';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/AsyncContent';
import { useCompletion } from '../../../components/useCompletion';
import {
  useDecideCaseMutation,
  useGetCaseQuery,
} from '../../../store/moderation.api';
import type { ModerationScreenProps } from '../moderationRoutes.types';
import { DetailSkeleton } from '../shared/DetailSkeleton';
import { SubScreen } from '../shared/SubScreen';
import { CaseActions } from './CaseActions';
import { CaseContent } from './CaseContent';

export function CaseScreen({ route }: ModerationScreenProps<'Case'>) {
  const { target } = route.params;
  const { t } = useTranslation('moderation');
  const {
    currentData: details,
    error,
    isFetching,
    refetch,
  } = useGetCaseQuery({ target });
  const [decideCase, decisionState] = useDecideCaseMutation();
  const sentDecision = decisionState.originalArgs?.decision ?? null;
  useCompletion(
    decisionState.isSuccess && sentDecision
      ? t(`case.decided.${sentDecision}`)
      : null,
  );
  const isDecidable =
    details &&
    !details.isOwnContent &&
    getAvailableDecisions(details.flagCase).length > 0;

  return (
    <SubScreen
      isScrollable
      title={t(`case.type.${target.type}`)}
      footer={
        isDecidable && (
          <CaseActions
            flagCase={details.flagCase}
            pendingDecision={decisionState.isLoading ? sentDecision : null}
            error={decisionState.error}
            onDecide={decision =>
              decideCase({
                target,
                decision,
                revision: details.flagCase.revision,
              })
            }
          />
        )
      }
    >
      <AsyncContent
        data={details}
        error={isFetching ? undefined : error}
        onRetry={refetch}
        skeleton={<DetailSkeleton />}
      >
        {loadedDetails => <CaseContent details={loadedDetails} />}
      </AsyncContent>
    </SubScreen>
  );
}
