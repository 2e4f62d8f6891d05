import type { Page } from '@kapsel/domain/moderation';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AsyncContent } from '../../../components/AsyncContent';
import { Button, type ButtonAction } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useErrorMessage } from '../../../libs/i18n';
import { spacing } from '../../../libs/theme';
import { useAppDispatch } from '../../../store/hooks';
import { refreshModeration } from '../../../store/moderation.api';

/** The part of an infinite query's result that the list uses. */
interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  renderEmptyState(refreshAction: ButtonAction): ReactElement;
  /** Separates the items with a gap. Rows draw their own dividers. */
  hasCards?: boolean;
  header?: ReactElement;
}

function CardGap() {
  return <View style={styles.cardGap} />;
}

interface ListFooterProps {
  query: PagedQuery<unknown>;
  onRetry(): void;
}

function ListFooter({ query, onRetry }: ListFooterProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const getErrorMessage = useErrorMessage();

  if (query.error && !query.isFetching) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(query.error)}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    );
  }
  return query.hasNextPage ? (
    <Button
      variant="secondary"
      size="small"
      label={t('showMore')}
      isLoading={query.isFetching}
      onPress={() => query.fetchNextPage()}
    />
  ) : null;
}

export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  renderEmptyState,
  hasCards,
  header,
}: PagedListProps<Item>) {
  const { t } = useTranslation('moderation');
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (!query.isFetching) {
      setIsRefreshing(false);
    }
  }, [query.isFetching, isRefreshing]);

  function refreshList() {
    dispatch(refreshModeration());
    setIsRefreshing(true);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.error) {
      query.fetchNextPage();
    }
  }

  return (
    <AsyncContent
      data={query.currentData?.pages.flatMap(page => page.items)}
      error={query.isFetching ? undefined : query.error}
      onRetry={refreshList}
    >
      {items =>
        items.length === 0 ? (
          renderEmptyState({
            label: t('refresh'),
            icon: 'refresh',
            onPress: refreshList,
          })
        ) : (
          <FlashList
            data={items}
            keyExtractor={getKey}
            renderItem={({ item }) => renderItem(item)}
            ItemSeparatorComponent={hasCards ? CardGap : undefined}
            ListHeaderComponent={header}
            ListFooterComponent={
              <ListFooter query={query} onRetry={refreshList} />
            }
            ListFooterComponentStyle={styles.footer}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={isRefreshing}
            onRefresh={refreshList}
            onEndReached={loadNextPage}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={hasCards ? styles.cards : styles.rows}
          />
        )
      }
    </AsyncContent>
  );
}

const styles = StyleSheet.create({
  cards: { padding: spacing.lg },
  rows: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  cardGap: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
