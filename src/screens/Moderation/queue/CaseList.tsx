import type { FlagCase } from '@kapsel/domain/flags';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { joinTextParts } from '../../../libs/utils/text.utils';
import { useNow } from '../../../libs/hooks/useNow';
import { useFormat } from '../../../libs/i18n';
import { spacing } from '../../../libs/theme';
import { useListCasesInfiniteQuery } from '../../../store/moderation.api';
import type { ModerationNavigation } from '../moderationRoutes.types';
import { PagedList } from '../shared/PagedList';
import { CaseSummary } from './CaseSummary';

function CaseCard({ flagCase, now }: { flagCase: FlagCase; now: number }) {
  const { t } = useTranslation(['moderation', 'flags']);
  const format = useFormat();
  const navigation = useNavigation<ModerationNavigation>();
  const { content, openReasons, queuedAt, hiddenAt } = flagCase;
  const listedAt = queuedAt ?? hiddenAt;
  const target = { type: content.type, id: content.id };

  return (
    <Card
      onPress={() => navigation.navigate('Case', { target })}
      style={styles.card}
    >
      <CaseSummary
        flagCase={flagCase}
        caption={joinTextParts(
          t(`case.type.${content.type}`),
          listedAt !== null && format.age(listedAt, now),
        )}
      />
      {openReasons.length > 0 && (
        <AppText variant="footnote" tone="muted">
          {joinTextParts(
            ...[...new Set(openReasons)].map(reason =>
              t(`flags:reasons.${reason}`),
            ),
          )}
        </AppText>
      )}
    </Card>
  );
}

export function CaseList({ filter }: { filter: 'queued' | 'hidden' }) {
  const { t } = useTranslation('moderation');
  const now = useNow();
  const query = useListCasesInfiniteQuery({ filter });
  const textGroup = filter === 'queued' ? 'queue' : 'hidden';

  return (
    <PagedList
      hasCards
      query={query}
      getKey={flagCase => flagCase.id}
      renderItem={flagCase => <CaseCard flagCase={flagCase} now={now} />}
      renderEmptyState={refreshAction => (
        <EmptyState
          illustration="success"
          title={t(`${textGroup}.emptyTitle`)}
          message={t(`${textGroup}.emptyMessage`)}
          secondaryAction={refreshAction}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
