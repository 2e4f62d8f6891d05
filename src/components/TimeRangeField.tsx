import { View } from 'react-native';
import { FieldError } from './FieldError';
import type { IconName } from './Icon';
import { SwitchRow } from './SwitchRow';
import { TimeOfDayRow } from './TimeOfDayRow';

interface TimeRange {
  fromMinute: number;
  toMinute: number;
}

interface TimeRangeFieldProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  fromLabel: string;
  toLabel: string;
  /** Null while the switch is off. */
  value: TimeRange | null;
  /** The range that turning the switch on sets. */
  defaultRange: TimeRange;
  error?: string;
  onChange: (value: TimeRange | null) => void;
}

/** An optional daily range of hours. */
export function TimeRangeField({
  fromLabel,
  toLabel,
  value,
  defaultRange,
  error,
  onChange,
  ...rowProps
}: TimeRangeFieldProps) {
  return (
    <View>
      <SwitchRow
        {...rowProps}
        value={value !== null}
        onValueChange={isOn => onChange(isOn ? defaultRange : null)}
      />
      {value && (
        <>
          <TimeOfDayRow
            title={fromLabel}
            minuteOfDay={value.fromMinute}
            onChange={fromMinute => onChange({ ...value, fromMinute })}
          />
          <TimeOfDayRow
            title={toLabel}
            minuteOfDay={value.toMinute}
            onChange={toMinute => onChange({ ...value, toMinute })}
          />
        </>
      )}
      <FieldError message={error} />
    </View>
  );
}
