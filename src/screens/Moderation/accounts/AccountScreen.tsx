import type { Account } from '@kapsel/domain/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/AsyncContent';
import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/SubmitButton';
import { useToast } from '../../../components/ToastContext';
import {
  useGetAccountQuery,
  useReinstateAccountMutation,
} from '../../../store/moderation.api';
import type { ModerationScreenProps } from '../moderationRoutes.types';
import { DetailSkeleton } from '../shared/DetailSkeleton';
import { SubScreen } from '../shared/SubScreen';
import { AccountContent } from './AccountContent';
import { SuspendSheet } from './SuspendSheet';

function ReinstateButton({ userId }: { userId: string }) {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const [reinstateAccount, { error, isLoading }] =
    useReinstateAccountMutation();

  async function submitReinstatement() {
    if ((await reinstateAccount({ userId })).data) {
      showToast(t('account.reinstated'));
    }
  }

  return (
    <SubmitButton
      label={t('account.reinstate')}
      error={error}
      isLoading={isLoading}
      onPress={submitReinstatement}
    />
  );
}

export function AccountScreen({ route }: ModerationScreenProps<'Account'>) {
  const { userId } = route.params;
  const { t } = useTranslation('moderation');
  const { currentData, error, isFetching, refetch } = useGetAccountQuery({
    userId,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const account = currentData?.account;

  function renderFooter({ status, isModerator }: Account) {
    if (status === 'suspended') {
      return <ReinstateButton userId={userId} />;
    }
    return isModerator ? null : (
      <Button
        variant="destructive"
        label={t('account.suspend')}
        onPress={() => setIsSheetOpen(true)}
      />
    );
  }

  return (
    <SubScreen
      isScrollable
      title={t('account.header')}
      footer={account && renderFooter(account)}
    >
      <AsyncContent
        data={currentData}
        error={isFetching ? undefined : error}
        onRetry={refetch}
        skeleton={<DetailSkeleton />}
      >
        {details => <AccountContent {...details} />}
      </AsyncContent>
      {account && isSheetOpen && (
        <SuspendSheet account={account} onClose={() => setIsSheetOpen(false)} />
      )}
    </SubScreen>
  );
}
