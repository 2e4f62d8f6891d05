import type { Suggestion } from '@kapsel/domain/moderation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { joinTextParts } from '../../../libs/utils/text.utils';
import { useProfile } from '../../../libs/hooks/useProfile';
import { useFormat } from '../../../libs/i18n';
import { spacing } from '../../../libs/theme';
import type { ModerationNavigation } from '../moderationRoutes.types';
import { ProductLines } from '../shared/ProductLines';
import { SuggestionButtons } from './SuggestionButtons';

interface SuggestionCardProps {
  suggestion: Suggestion;
  now: number;
}

export function SuggestionCard({ suggestion, now }: SuggestionCardProps) {
  const { t } = useTranslation('moderation');
  const format = useFormat();
  const navigation = useNavigation<ModerationNavigation>();
  const { id: moderatorId } = useProfile();
  const { product, author, createdAt } = suggestion;
  const isOwn = author?.id === moderatorId;

  return (
    <Card style={styles.card}>
      <ProductLines
        product={product}
        caption={joinTextParts(
          author?.displayName ?? t('deletedAccount'),
          format.age(createdAt, now),
        )}
        trailing={
          !isOwn && (
            <IconButton
              icon="create-outline"
              label={t('suggestion.correctLabel', { name: product.name })}
              onPress={() => navigation.navigate('Suggestion', { suggestion })}
              style={styles.correctButton}
            />
          )
        }
      />
      {isOwn ? (
        <AppText variant="footnote" tone="info">
          {t('ownContent')}
        </AppText>
      ) : (
        // The list recycles cards; the key keeps one's request state from the next.
        <SuggestionButtons key={product.barcode} suggestion={suggestion} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  correctButton: { margin: -spacing.sm },
});
