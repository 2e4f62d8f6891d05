import { failureSchema } from '@kapsel/domain/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useErrorMessage } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { OutgoingMessage } from './threadItems';

export interface OutboxActions {
  onRetry(message: OutgoingMessage): void;
  onDiscard(message: OutgoingMessage): void;
}

export function DeliveryStatus({
  message,
  onRetry,
  onDiscard,
}: OutboxActions & { message: OutgoingMessage }) {
  const { t } = useTranslation(['messages', 'common']);
  const getErrorMessage = useErrorMessage();
  const { status, error } = message;
  useAnnouncement(status === 'failed' ? t('notSent') : undefined);

  if (status === 'sent') {
    return null;
  }
  if (status === 'sending') {
    return (
      <AppText variant="footnote" tone="muted" style={styles.status}>
        {t('sending')}
      </AppText>
    );
  }

  const code = failureSchema.safeParse(error).data?.code;
  const finalReasons: Partial<Record<string, string>> = {
    permission_denied: t('undeliverable'),
    reservation_ended: t('closedMessage'),
  };
  const finalReason = code && finalReasons[code];

  return (
    <View style={styles.status}>
      <AppText variant="footnoteStrong" tone="error" style={styles.text}>
        {t('notSent')}
      </AppText>
      <AppText variant="footnote" tone="muted" style={styles.text}>
        {finalReason ?? getErrorMessage(error)}
      </AppText>
      <View style={styles.actions}>
        <Button
          label={t('common:actions.delete')}
          variant="text"
          size="small"
          onPress={() => onDiscard(message)}
        />
        {!finalReason && (
          <Button
            label={t('common:actions.retry')}
            icon="refresh"
            variant="secondary"
            size="small"
            onPress={() => onRetry(message)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-end', maxWidth: '90%', marginTop: spacing.xs },
  text: { textAlign: 'right' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: spacing.xs,
  },
});
