import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLineProps {
  icon: IconName;
  text: string;
}

export function IconLine({ icon, text }: IconLineProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={colors.textMuted} />
      <AppText variant="footnote" tone="muted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
