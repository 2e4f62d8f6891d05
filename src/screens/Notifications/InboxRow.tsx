import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormat, useLanguage } from '../../libs/i18n';
import {
  getToneColors,
  radius,
  sizes,
  spacing,
  useHasLargeText,
  useTheme,
} from '../../libs/theme';
import { formatNotification } from '../../libs/utils/notification.utils';
import type { InboxEntry } from './inboxEntries';
import { NOTIFICATION_APPEARANCE } from './notificationAppearance';

interface InboxRowProps {
  entry: InboxEntry;
  now: number;
  onPress(): void;
}

export function InboxRow({ entry, now, onPress }: InboxRowProps) {
  const { t } = useTranslation('notifications');
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const format = useFormat();
  const { latest, notifications } = entry;
  const text = formatNotification(latest, useLanguage());
  const { icon, tone } = NOTIFICATION_APPEARANCE[latest.kind];
  const { foreground, background } = getToneColors(colors, tone);

  const count = notifications.length;
  const title = count > 1 ? t('inbox.messageCount', { count }) : text.title;
  const age = format.age(latest.createdAt, now);
  const isUnread = latest.readAt === null;
  const label = [title, text.body, age].join(', ');

  return (
    <Touchable
      aria-label={isUnread ? `${t('inbox.unread')}: ${label}` : label}
      onPress={onPress}
      style={[styles.row, { borderBottomColor: colors.border }]}
    >
      {!hasLargeText && (
        <View style={[styles.icon, { backgroundColor: background }]}>
          <Icon name={icon} color={foreground} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{title}</AppText>
        <AppText variant="subhead" tone={isUnread ? 'default' : 'muted'}>
          {text.body}
        </AppText>
        <AppText variant="footnote" tone={isUnread ? 'accent' : 'muted'}>
          {age}
        </AppText>
      </View>
      <View
        style={[styles.dot, isUnread && { backgroundColor: colors.accent }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  texts: { flex: 1, gap: spacing.xxs },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.pill },
});
