import { StyleSheet, View } from 'react-native';
import {
  getToneColors,
  radius,
  spacing,
  useTheme,
  type Tone,
} from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(colors, tone);

  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="footnoteStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
