import { StyleSheet } from 'react-native';
import { getToneColors, spacing, type Tone, useTheme } from '../../libs/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';

interface CounterStatusProps {
  icon: IconName;
  message: string;
  tone?: Tone;
}

export function CounterStatus({
  icon,
  message,
  tone = 'neutral',
}: CounterStatusProps) {
  const { colors } = useTheme();
  const { foreground } = getToneColors(colors, tone);

  return (
    <Card tone={tone} style={styles.status}>
      <Icon name={icon} size={20} color={foreground} />
      <AppText variant="subhead" numberOfLines={2} style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  message: { flex: 1 },
});
