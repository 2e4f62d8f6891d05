import type { Account, LoggedAction } from '@kapsel/domain/moderation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { StatusChip } from '../../../components/StatusChip';
import { useNow } from '../../../libs/hooks/useNow';
import { useFormat } from '../../../libs/i18n';
import { spacing } from '../../../libs/theme';
import { ActionRow } from '../shared/ActionRow';

const STATUS_CHIPS = {
  active: { tone: 'success', icon: 'checkmark' },
  suspended: { tone: 'error', icon: 'ban' },
  moderator: { tone: 'info', icon: 'shield-checkmark' },
} as const;

function getChipStatus({ status, isModerator }: Account) {
  if (status === 'suspended') {
    return status;
  }
  return isModerator ? 'moderator' : 'active';
}

interface AccountContentProps {
  account: Account;
  actions: LoggedAction[];
}

export function AccountContent({ account, actions }: AccountContentProps) {
  const { t } = useTranslation('moderation');
  const format = useFormat();
  const now = useNow();
  const status = getChipStatus(account);

  return (
    <>
      <View style={styles.heading}>
        <Avatar name={account.displayName} size={72} />
        <AppText role="heading" variant="title" align="center">
          {account.displayName}
        </AppText>
        <AppText variant="subhead" tone="muted">
          {t(`account.type.${account.accountType}`)}
        </AppText>
        <StatusChip
          label={t(`account.status.${status}`)}
          {...STATUS_CHIPS[status]}
        />
      </View>
      {status === 'moderator' && (
        <Notice message={t('account.moderatorHint')} />
      )}
      <View>
        <ListRow
          title={t('account.joined')}
          value={format.date(account.createdAt)}
        />
        <ListRow
          title={t('account.given')}
          value={format.number(account.givenCount)}
        />
        <ListRow
          title={t('account.collected')}
          value={format.number(account.collectedCount)}
        />
      </View>
      <View>
        <SectionTitle title={t('account.history')} />
        {actions.map(action => (
          <ActionRow key={action.id} action={action} now={now} />
        ))}
        {actions.length === 0 && (
          <AppText variant="subhead" tone="muted" style={styles.noHistory}>
            {t('account.noHistory')}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  noHistory: { marginTop: spacing.sm },
});
