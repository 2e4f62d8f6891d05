import type { LoggedAction } from '@kapsel/domain/moderation';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useNow } from '../../libs/hooks/useNow';
import { useListActionsInfiniteQuery } from '../../store/moderation.api';
import type { ModerationScreenProps } from './moderationRoutes.types';
import { ActionRow } from './shared/ActionRow';
import { PagedList } from './shared/PagedList';
import { SubScreen } from './shared/SubScreen';

export function ActionLogScreen({
  navigation,
}: ModerationScreenProps<'ActionLog'>) {
  const { t } = useTranslation('moderation');
  const now = useNow();
  const query = useListActionsInfiniteQuery({});

  function renderAction(action: LoggedAction) {
    const userId = action.subject?.id;
    return (
      <ActionRow
        action={action}
        now={now}
        onPress={
          userId ? () => navigation.navigate('Account', { userId }) : undefined
        }
      />
    );
  }

  return (
    <SubScreen title={t('log.header')}>
      <PagedList
        query={query}
        getKey={action => action.id}
        renderItem={renderAction}
        renderEmptyState={refreshAction => (
          <EmptyState
            illustration="report"
            title={t('log.emptyTitle')}
            message={t('log.emptyMessage')}
            secondaryAction={refreshAction}
          />
        )}
      />
    </SubScreen>
  );
}
