import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../libs/theme';

export function SheetHandle() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: spacing.sm },
  handle: { width: 36, height: 4, borderRadius: radius.pill },
});
