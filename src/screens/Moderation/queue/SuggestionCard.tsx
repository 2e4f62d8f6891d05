import type { Suggestion } from '@kapsel/domain/moderation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { joinTextParts } from '../../../components/packages/packageText.utils';
import { useToast } from '../../../components/ToastContext';
import { useIsOnline } from '../../../libs/hooks/useIsOnline';
import { useProfile } from '../../../libs/hooks/useProfile';
import { useErrorMessage, useFormat } from '../../../libs/i18n';
import { spacing } from '../../../libs/theme';
import { useApproveSuggestionMutation } from '../../../store/moderation.api';
import type { ModerationNavigation } from '../moderationRoutes.types';
import { ProductLines } from '../shared/ProductLines';

function SuggestionButtons({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation('moderation');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const navigation = useNavigation<ModerationNavigation>();
  const [approveSuggestion, { isLoading, isSuccess }] =
    useApproveSuggestionMutation();
  const { product, createdAt: suggestedAt } = suggestion;
  const { name } = product;

  async function approveUnchanged() {
    const { error } = await approveSuggestion({ product, suggestedAt });
    if (error) {
      showToast(getErrorMessage(error), 'error');
    } else {
      showToast(t('suggestion.approved'));
    }
  }

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        size="small"
        label={t('suggestion.review')}
        accessibilityLabel={t('suggestion.reviewLabel', { name })}
        onPress={() => navigation.navigate('Suggestion', { suggestion })}
        style={styles.button}
      />
      <Button
        size="small"
        label={t('suggestion.approve')}
        accessibilityLabel={t('suggestion.approveLabel', { name })}
        isLoading={isLoading}
        isDisabled={!isOnline || isSuccess}
        onPress={approveUnchanged}
        style={styles.button}
      />
    </View>
  );
}

interface SuggestionCardProps {
  suggestion: Suggestion;
  now: number;
}

export function SuggestionCard({ suggestion, now }: SuggestionCardProps) {
  const { t } = useTranslation('moderation');
  const format = useFormat();
  const { id: moderatorId } = useProfile();
  const { product, author, createdAt } = suggestion;

  return (
    <Card style={styles.card}>
      <ProductLines product={product}>
        <AppText variant="footnote" tone="muted">
          {joinTextParts(
            author?.displayName ?? t('deletedAccount'),
            format.age(createdAt, now),
          )}
        </AppText>
      </ProductLines>
      {author?.id === moderatorId ? (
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
