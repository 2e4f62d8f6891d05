import { useState } from 'react';
import {
  formatMinuteOfDay,
  getMinuteOfDay,
  setMinuteOfDay,
} from '../libs/utils/minuteOfDay.utils';
import { DateTimeDialog } from './DateTimeDialog';
import { ListRow } from './ListRow';

interface TimeOfDayRowProps {
  title: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeOfDayRow({
  title,
  minuteOfDay,
  onChange,
}: TimeOfDayRowProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(time: Date) {
    setIsPickerOpen(false);
    onChange(getMinuteOfDay(time));
  }

  return (
    <>
      <ListRow
        title={title}
        value={formatMinuteOfDay(minuteOfDay)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          mode="time"
          initialValue={setMinuteOfDay(Date.now(), minuteOfDay)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
