import { StyleSheet, View } from 'react-native';
import {
  getToneColors,
  spacing,
  useHasLargeText,
  useTheme,
  type Tone,
} from '../libs/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground } = getToneColors(colors, tone);
  const hasLargeText = useHasLargeText();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <Card tone={tone} style={styles.notice}>
      {!hasLargeText && <Icon name={icon} size={20} color={foreground} />}
      <View style={styles.body}>
        <View
          accessible
          role={isError ? 'alert' : undefined}
          style={styles.texts}
        >
          {title ? (
            <AppText
              variant="subheadStrong"
              color={tone === 'neutral' ? colors.text : foreground}
            >
              {title}
            </AppText>
          ) : null}
          <AppText variant="subhead">{message}</AppText>
        </View>
        {action && (
          <Button
            {...action}
            variant="secondary"
            size="small"
            style={[styles.action, { borderColor: foreground }]}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md },
  body: { flex: 1 },
  texts: { gap: spacing.xxs },
  action: {
    alignSelf: 'flex-start',
    marginTop: spacing.sm,
  },
});
