import type { Block } from '@kapsel/domain/blocks';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Screen } from '../../components/Screen';
import { useProfile } from '../../libs/hooks/useProfile';
import { useSubscription } from '../../libs/hooks/useSubscription';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { subscribeToBlocks } from '../../services/blocks.service';
import { BlockedUserRow } from './BlockedUserRow';

export function BlockedUsersScreen({
  navigation,
}: RootScreenProps<'BlockedUsers'>) {
  const { t } = useTranslation(['packages', 'common']);
  const { id: userId } = useProfile();
  const { data, error, retry } = useSubscription(subscribeToBlocks, [userId]);

  function renderBlocks(blocks: Block[]) {
    if (blocks.length === 0) {
      return (
        <EmptyState
          illustration="handover"
          title={t('blocks.emptyTitle')}
          message={t('blocks.emptyMessage')}
          secondaryAction={{
            label: t('common:actions.done'),
            onPress: navigation.goBack,
          }}
        />
      );
    }
    return (
      <FlashList
        data={blocks}
        renderItem={({ item }) => <BlockedUserRow block={item} />}
        keyExtractor={block => block.id}
        ListHeaderComponent={
          <AppText variant="subhead" tone="muted" style={styles.explanation}>
            {t('blocks.explanation')}
          </AppText>
        }
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <Screen
      header={
        <Header title={t('blocks.title')} onLeadingPress={navigation.goBack} />
      }
    >
      {data && <OfflineBanner />}
      <AsyncContent
        data={data}
        error={error}
        onRetry={retry}
        skeleton={<RowListSkeleton />}
      >
        {renderBlocks}
      </AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  explanation: { marginBottom: spacing.sm },
});
