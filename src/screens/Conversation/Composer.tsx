import {
  MESSAGE_MAX_LENGTH,
  type MessageContent,
  messageTextSchema,
} from '@kapsel/domain/messages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useValidationMessage } from '../../libs/i18n';
import { sizes, spacing, useTheme } from '../../libs/theme';
import type { PackageRole } from '../../store/myPackages.types';
import { QuickReplies } from './QuickReplies';

const COUNTER_MIN_LENGTH = MESSAGE_MAX_LENGTH - 50;

interface ComposerProps {
  role: PackageRole;
  draft: string;
  onDraftChange(draft: string): void;
  onSend(content: MessageContent): void;
}

export function Composer({
  role,
  draft,
  onDraftChange,
  onSend,
}: ComposerProps) {
  const { t } = useTranslation('messages');
  const { colors } = useTheme();
  const getValidationMessage = useValidationMessage();
  const isOnline = useIsOnline();
  const isEmpty = draft.trim() === '';
  const text = messageTextSchema.safeParse(draft);

  function sendDraft() {
    if (text.success) {
      onSend({ type: 'text', text: text.data });
      onDraftChange('');
    }
  }

  return (
    <View style={[styles.composer, { borderTopColor: colors.border }]}>
      {isEmpty && (
        <QuickReplies
          role={role}
          isDisabled={!isOnline}
          onSelect={key => onSend({ type: 'quick_reply', key })}
        />
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={t('input')}
            isLabelHidden
            placeholder={t('placeholder')}
            multiline
            numberOfLines={draft === '' ? 1 : undefined}
            value={draft}
            onChangeText={onDraftChange}
            characterLimit={
              draft.length >= COUNTER_MIN_LENGTH
                ? MESSAGE_MAX_LENGTH
                : undefined
            }
            error={
              isEmpty
                ? undefined
                : getValidationMessage(text.error?.issues[0]?.message)
            }
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('send')}
          color={colors.onAction}
          isDisabled={!isOnline || !text.success}
          onPress={sendDraft}
          style={[styles.send, { backgroundColor: colors.action }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingVertical: spacing.sm, borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  field: { flex: 1 },
  send: { width: sizes.button, height: sizes.button },
});
