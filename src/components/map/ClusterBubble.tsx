import { StyleSheet, View } from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  spacing,
  useTheme,
} from '../../libs/theme';
import { AppText } from '../AppText';
import { MarkerHalo } from './MarkerHalo';

interface ClusterBubbleProps {
  count: number;
  /** Whether `count` is only a lower bound, which shows as "1000+". */
  isLowerBound?: boolean;
}

export function ClusterBubble({
  count,
  isLowerBound = false,
}: ClusterBubbleProps) {
  const { colors } = useTheme();

  return (
    <MarkerHalo color={colors.action} width={6}>
      <View style={[styles.bubble, { backgroundColor: colors.action }]}>
        <AppText
          variant="subheadStrong"
          color={colors.onAction}
          isTabular
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {isLowerBound ? `${count}+` : count}
        </AppText>
      </View>
    </MarkerHalo>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
