import type { Block } from '@kapsel/domain/blocks';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/ToastContext';
import { useErrorMessage, useFormat } from '../../libs/i18n';
import { useUnblockUserMutation } from '../../store/blocks.api';

export function BlockedUserRow({ block }: { block: Block }) {
  const { t } = useTranslation('packages');
  const format = useFormat();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [unblockUser, { isLoading, originalArgs }] = useUnblockUserMutation();

  async function removeBlock() {
    const { error } = await unblockUser({ blockId: block.id });
    if (error) {
      showToast(getErrorMessage(error), 'error');
    } else {
      showToast(t('blocks.unblocked'));
    }
  }

  return (
    <ListRow
      leading={<Avatar name={block.displayName} />}
      title={block.displayName}
      subtitle={t('blocks.blockedOn', { date: format.date(block.createdAt) })}
      trailing={
        <Button
          label={t('blocks.unblock')}
          accessibilityLabel={t('blocks.unblockName', {
            name: block.displayName,
          })}
          variant="secondary"
          size="small"
          // The list recycles a row for another block.
          isLoading={isLoading && originalArgs?.blockId === block.id}
          onPress={removeBlock}
        />
      }
    />
  );
}
