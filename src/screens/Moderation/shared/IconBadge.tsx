import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import {
  getToneColors,
  radius,
  type Tone,
  useHasLargeText,
  useTheme,
} from '../../../libs/theme';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

/** Decoration, which gives way to large text. */
export function IconBadge({ icon, tone, size = 40 }: IconBadgeProps) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  const hasLargeText = useHasLargeText();

  if (hasLargeText) {
    return null;
  }
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
