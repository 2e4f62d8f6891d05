import { StyleSheet, View } from 'react-native';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../libs/theme';

export const SEARCH_DELAY_MS = 300;

export function SearchField(fieldProps: TextFieldProps) {
  return (
    <View style={styles.field}>
      <TextField
        isLabelHidden
        icon="search"
        placeholder={fieldProps.label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        {...fieldProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
