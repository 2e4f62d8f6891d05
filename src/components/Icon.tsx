import { View } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import type { IconName } from '../device/icons/icons.types';
import { useTheme } from '../libs/theme';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text next to it carries the label. */
export function Icon({ name, size = 22, color }: IconProps) {
  const { IconView } = useDevice();
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <IconView name={name} size={size} color={color ?? colors.text} />
    </View>
  );
}
