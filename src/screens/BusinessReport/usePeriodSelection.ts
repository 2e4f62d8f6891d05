import { type CalendarUnit, getCalendarPeriod } from '@kapsel/domain/reports';
import { useState } from 'react';

export type PeriodMode = CalendarUnit | 'custom';

export function usePeriodSelection() {
  const [today] = useState(() => new Date());
  const [mode, setMode] = useState<PeriodMode>('month');
  const [offset, setOffset] = useState(0);
  const [customPeriod, setCustomPeriod] = useState(() =>
    getCalendarPeriod('month', today, 0),
  );
  const period =
    mode === 'custom' ? customPeriod : getCalendarPeriod(mode, today, offset);

  function selectMode(nextMode: PeriodMode) {
    setCustomPeriod(period);
    setOffset(0);
    setMode(nextMode);
  }

  return { mode, selectMode, offset, setOffset, period, setCustomPeriod };
}

export type PeriodSelection = ReturnType<typeof usePeriodSelection>;
