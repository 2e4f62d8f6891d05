import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { SectionTitle } from './SectionTitle';
import { spacing } from '../libs/theme';

interface ChipGroupProps<Value> {
  title: string;
  values: readonly Value[];
  getLabel(value: Value): string;
  isSelected(value: Value): boolean;
  onPress(value: Value): void;
}

export function ChipGroup<Value extends string | number>({
  title,
  values,
  getLabel,
  isSelected,
  onPress,
}: ChipGroupProps<Value>) {
  return (
    <View style={styles.group}>
      <SectionTitle title={title} />
      <View style={styles.chips}>
        {values.map(value => (
          <Chip
            key={value}
            label={getLabel(value)}
            accessibilityLabel={`${title}: ${getLabel(value)}`}
            isSelected={isSelected(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
