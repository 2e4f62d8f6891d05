import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useNow } from '../../../libs/hooks/useNow';
import { useListSuggestionsInfiniteQuery } from '../../../store/moderation.api';
import { PagedList } from '../shared/PagedList';
import { SuggestionCard } from './SuggestionCard';

export function SuggestionList() {
  const { t } = useTranslation('moderation');
  const now = useNow();
  const query = useListSuggestionsInfiniteQuery({});

  return (
    <PagedList
      hasCards
      query={query}
      getKey={({ product }) => product.barcode}
      renderItem={item => <SuggestionCard suggestion={item} now={now} />}
      renderEmptyState={refreshAction => (
        <EmptyState
          illustration="success"
          title={t('suggestion.emptyTitle')}
          message={t('suggestion.emptyMessage')}
          secondaryAction={refreshAction}
        />
      )}
    />
  );
}
