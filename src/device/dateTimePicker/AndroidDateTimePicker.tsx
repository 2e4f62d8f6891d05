import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from './dateTimePicker.types';

type DialogMode = 'date' | 'time';

/** Android has no combined dialog: `datetime` shows the date, then the time. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, minimumValue, maximumValue, onConfirm, onCancel } = props;
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const dialogMode = mode === 'time' || pickedDate ? 'time' : 'date';

  const handleValue = useEffectEvent((value: Date) => {
    if (mode === 'datetime' && dialogMode === 'date') {
      setPickedDate(value);
      return;
    }
    // The time dialog ignores the limits.
    const raisedValue = max([value, minimumValue ?? value]);
    onConfirm(min([raisedValue, maximumValue ?? raisedValue]));
  });

  const openDialog = useEffectEvent((currentMode: DialogMode) =>
    DateTimePickerAndroid.open({
      mode: currentMode,
      value: pickedDate ?? props.initialValue,
      minimumDate: minimumValue,
      maximumDate: maximumValue,
      is24Hour: true,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, value) => handleValue(value),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog(dialogMode);
    return () => {
      DateTimePickerAndroid.dismiss(dialogMode);
    };
  }, [dialogMode]);

  return null;
}
