import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { radius, spacing, useTheme } from '../../libs/theme';

export function StopNumber({ index }: { index: number }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.circle, { backgroundColor: colors.action }]}>
      <AppText
        variant="bodyStrong"
        color={colors.onAction}
        allowFontScaling={false}
      >
        {index + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
