import type { Machine } from '@kapsel/domain/machines';
import { StyleSheet, View } from 'react-native';
import { getToneColors, radius, spacing, useTheme } from '../../libs/theme';
import { Icon } from '../Icon';
import { getMachineAppearance } from './machineAppearance';

interface MachinePinProps {
  machine: Machine;
  now: number;
  isSelected?: boolean;
}

export function MachinePin({ machine, now, isSelected }: MachinePinProps) {
  const { colors } = useTheme();
  const { tone, icon } = getMachineAppearance(machine, now);
  const { foreground } = getToneColors(colors, tone);

  return (
    <View style={styles.touchArea}>
      <View
        style={[
          styles.pin,
          { backgroundColor: foreground },
          isSelected && [styles.selectedPin, { borderColor: colors.text }],
        ]}
      >
        <Icon
          name={icon}
          size={isSelected ? 26 : 20}
          color={colors.background}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { padding: spacing.xs },
  pin: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  selectedPin: { width: 50, height: 50, borderWidth: 3, borderRadius: 16 },
});
