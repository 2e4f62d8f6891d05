import { Image, Pressable, Text, View } from 'react-native';
import type { DateTimePickerProps } from '../../src/device/dateTimePicker/dateTimePicker.types';
import type { IconViewProps } from '../../src/device/icons/icons.types';
import type { ImageViewProps } from '../../src/device/imageView/imageView.types';

export function FakeIconView({ name }: IconViewProps) {
  return <View testID={`icon-${name}`} />;
}

export function FakeImageView(props: ImageViewProps) {
  return (
    <Image
      accessible
      accessibilityRole="image"
      accessibilityLabel={props.accessibilityLabel}
      source={{ uri: props.uri }}
      style={props.style}
    />
  );
}

/** Pick a value with `fireEvent(getByTestId('date-time-picker'), 'confirm', date)`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return (
    <View testID="date-time-picker">
      <Pressable
        accessibilityRole="button"
        onPress={() => props.onConfirm(props.initialValue)}
      >
        <Text>{props.confirmLabel}</Text>
      </Pressable>
      <Pressable accessibilityRole="button" onPress={props.onCancel}>
        <Text>{props.cancelLabel}</Text>
      </Pressable>
    </View>
  );
}
