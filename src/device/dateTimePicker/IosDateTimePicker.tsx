import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Pressable, StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../libs/theme/metrics';
import { palettes } from '../../libs/theme/palettes';
import { IosWindowOverlay } from '../windowOverlay/IosWindowOverlay';
import type { DateTimePickerProps } from './dateTimePicker.types';

/** The iOS picker is an inline view, so it is presented in a sheet. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const { colorScheme, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.initialValue);
  const colors = palettes[colorScheme];

  return (
    <IosWindowOverlay>
      <View style={[styles.screen, { backgroundColor: colors.backdrop }]}>
        <Pressable
          accessible={false}
          style={styles.screen}
          onPress={onCancel}
        />
        <View
          style={[styles.sheet, { backgroundColor: colors.background }]}
          onAccessibilityEscape={onCancel}
        >
          <View style={styles.toolbar}>
            <Button
              title={props.cancelLabel}
              color={colors.textMuted}
              onPress={onCancel}
            />
            <Button
              title={props.confirmLabel}
              color={colors.accentText}
              onPress={() => onConfirm(value)}
            />
          </View>
          <DateTimePicker
            testID="date-time-picker"
            display="spinner"
            mode={props.mode}
            value={value}
            minimumDate={props.minimumValue}
            maximumDate={props.maximumValue}
            // The Polish region selects the 24-hour clock in either language.
            locale={`${props.language}_PL`}
            themeVariant={colorScheme}
            onValueChange={(_event, newValue) => setValue(newValue)}
            style={styles.picker}
          />
        </View>
      </View>
    </IosWindowOverlay>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    paddingBottom: spacing.xxl,
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  picker: { alignSelf: 'center' },
});
