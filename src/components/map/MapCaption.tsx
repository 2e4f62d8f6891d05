import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../libs/theme';
import { AppText } from '../AppText';

/** Small print on the map. Like the map's own labels, it does not scale. */
export function MapCaption({ text }: { text: string }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.caption, { backgroundColor: colors.mapLand }]}>
      <AppText
        variant="caption"
        color={colors.mapLabel}
        allowFontScaling={false}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs, borderRadius: spacing.xs },
  text: { fontSize: 10, lineHeight: 14, fontWeight: '400', letterSpacing: 0 },
});
