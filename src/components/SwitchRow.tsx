import { Switch } from 'react-native';
import { useTheme } from '../libs/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          hitSlop={12}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}
