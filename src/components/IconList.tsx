import { StyleSheet, View } from 'react-native';
import {
  getToneColors,
  radius,
  spacing,
  type Tone,
  useTheme,
} from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconListProps {
  items: readonly { icon: IconName; text: string }[];
  tone: Tone;
}

export function IconList({ items, tone }: IconListProps) {
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(colors, tone);

  return (
    <View style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <View style={[styles.badge, { backgroundColor: background }]}>
            <Icon name={icon} size={20} color={foreground} />
          </View>
          <AppText variant="subhead" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
});
