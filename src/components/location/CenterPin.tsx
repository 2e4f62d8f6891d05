import { StyleSheet, View } from 'react-native';
import { LocationPin } from '../map/LocationPin';

/** A pin whose tip is at the centre of its parent. */
export function CenterPin() {
  return (
    <View aria-hidden style={styles.upperHalf}>
      <LocationPin />
    </View>
  );
}

const styles = StyleSheet.create({
  upperHalf: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
