import { format, parse } from 'date-fns';
import { useEffect, useRef, useState } from 'react';
import type { DateTimePickerProps } from '../../../src/device/dateTimePicker/dateTimePicker.types';

const INPUTS_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { initialValue, minimumValue, maximumValue } = props;
  const { type, pattern } = INPUTS_BY_MODE[props.mode];
  const [text, setText] = useState(format(initialValue, pattern));
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} className="picker" onCancel={props.onCancel}>
      <form
        method="dialog"
        onSubmit={() => props.onConfirm(parse(text, pattern, initialValue))}
      >
        <input
          required
          aria-label={props.mode}
          type={type}
          value={text}
          min={minimumValue && format(minimumValue, pattern)}
          max={maximumValue && format(maximumValue, pattern)}
          onChange={event => setText(event.target.value)}
        />
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
        <button type="submit">{props.confirmLabel}</button>
      </form>
    </dialog>
  );
}
