import { StyleSheet, View } from 'react-native';
import { palettes, radius, useTheme } from '../../libs/theme';
import { MarkerHalo } from './MarkerHalo';

export function UserLocationDot() {
  const { colors } = useTheme();

  return (
    <MarkerHalo color={colors.userLocation} width={12}>
      <View style={[styles.dot, { backgroundColor: colors.userLocation }]} />
    </MarkerHalo>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palettes.light.background,
  },
});
