import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../libs/theme';

interface MarkerHaloProps {
  color: string;
  width: number;
  children: ReactNode;
}

/** A translucent ring of `width` points around a round marker. */
export function MarkerHalo({ color, width, children }: MarkerHaloProps) {
  return (
    <View style={{ padding: width }}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.halo,
          { backgroundColor: color },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: radius.pill, opacity: 0.24 },
});
