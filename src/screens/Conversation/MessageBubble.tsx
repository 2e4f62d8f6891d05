import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormat } from '../../libs/i18n';
import { radius, spacing, useTheme } from '../../libs/theme';
import type { ThreadItem } from './threadItems';

interface MessageBubbleProps {
  item: ThreadItem;
  otherPartyName: string | undefined;
}

export function MessageBubble({ item, otherPartyName }: MessageBubbleProps) {
  const { t } = useTranslation('messages');
  const { colors } = useTheme();
  const format = useFormat();
  const { content, createdAt, isOwn, outgoing } = item;
  const text =
    content.type === 'text' ? content.text : t(`quickReplies.${content.key}`);
  const senderName = isOwn ? t('you') : (otherPartyName ?? t('otherParty'));

  const ownColors =
    outgoing?.status === 'failed'
      ? { background: colors.errorTint, text: colors.text }
      : { background: colors.primary, text: colors.onPrimary };
  const bubbleColors = isOwn
    ? ownColors
    : { background: colors.card, text: colors.text };

  return (
    <View
      accessible
      aria-label={`${senderName}, ${format.time(createdAt)}: ${text}`}
      style={[
        styles.bubble,
        isOwn ? styles.own : [styles.received, { borderColor: colors.border }],
        { backgroundColor: bubbleColors.background },
      ]}
    >
      <AppText color={bubbleColors.text} selectable>
        {text}
      </AppText>
    </View>
  );
}

const TAIL_RADIUS = 6;

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
  },
});
