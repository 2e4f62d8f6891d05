import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string }) {
  const { colors } = useTheme();
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color={colors.error} />
      <AppText variant="footnote" tone="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flexShrink: 1 },
});
