import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { Button, type ButtonProps } from '../Button';

const MIN_BUTTON_WIDTH = 130;

/** Buttons side by side, which stack when their labels need the width. */
export function ActionRow({ actions }: { actions: ButtonProps[] }) {
  const minWidth = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {actions.map(action => (
        <Button
          key={action.label}
          {...action}
          style={[styles.button, { minWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
