import {
  QUICK_REPLIES_BY_ROLE,
  type QuickReply,
} from '@kapsel/domain/messages';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { spacing } from '../../libs/theme';
import type { PackageRole } from '../../store/myPackages.types';

interface QuickRepliesProps {
  role: PackageRole;
  isDisabled: boolean;
  onSelect(key: QuickReply): void;
}

export function QuickReplies({
  role,
  isDisabled,
  onSelect,
}: QuickRepliesProps) {
  const { t } = useTranslation('messages');

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {QUICK_REPLIES_BY_ROLE[role].map(key => {
        const text = t(`quickReplies.${key}`);
        return (
          <Chip
            key={key}
            label={text}
            accessibilityLabel={t('sendQuickReply', { text })}
            isDisabled={isDisabled}
            onPress={() => onSelect(key)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
