import type { Account } from '@kapsel/domain/moderation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { joinTextParts } from '../../../libs/utils/text.utils';
import type { ModerationNavigation } from '../moderationRoutes.types';

interface AccountRowProps {
  account: Account | null;
  caption: string;
}

export function AccountRow({ account, caption }: AccountRowProps) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation<ModerationNavigation>();

  if (!account) {
    return <ListRow title={t('deletedAccount')} subtitle={caption} />;
  }
  return (
    <ListRow
      leading={<Avatar name={account.displayName} />}
      title={account.displayName}
      subtitle={joinTextParts(
        caption,
        account.status === 'suspended' && t('account.status.suspended'),
      )}
      onPress={() => navigation.navigate('Account', { userId: account.id })}
    />
  );
}
