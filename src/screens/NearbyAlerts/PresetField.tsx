import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';

interface PresetFieldProps<Value> {
  label: string;
  presets: readonly Value[];
  formatPreset(value: Value): string;
  value: Value;
  onChange(value: Value): void;
}

export function PresetField<Value extends number>({
  label,
  presets,
  formatPreset,
  ...controlProps
}: PresetFieldProps<Value>) {
  return (
    <View style={styles.field}>
      <AppText variant="subheadStrong">{label}</AppText>
      <SegmentedControl
        options={presets.map(value => ({ value, label: formatPreset(value) }))}
        {...controlProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
