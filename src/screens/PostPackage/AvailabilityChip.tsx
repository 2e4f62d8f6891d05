import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kapsel/domain/common';
import {
  DEFAULT_AVAILABILITY_MS,
  MAX_AVAILABILITY_MS,
} from '@kapsel/domain/packages';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { FieldError } from '../../components/FieldError';
import { OptionList } from '../../components/OptionList';
import { useNow } from '../../libs/hooks/useNow';
import { useFormat } from '../../libs/i18n';
import { OptionChip } from './OptionChip';
import type { DraftControl } from './packageDraft';

const PRESETS_MS = [
  6 * HOUR_MS,
  DAY_MS,
  DEFAULT_AVAILABILITY_MS,
  MAX_AVAILABILITY_MS,
];
/** A preset keeps its name while the user fills in the rest of the form. */
const PRESET_TOLERANCE_MS = 15 * MINUTE_MS;
const CUSTOM = 'custom';

export function AvailabilityChip({ control }: { control: DraftControl }) {
  const { t } = useTranslation(['post', 'errors']);
  const format = useFormat();
  const now = useNow();
  const { field } = useController({ control, name: 'availableUntil' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isTimeRefused, setIsTimeRefused] = useState(false);
  const selectedPresetMs = PRESETS_MS.find(
    presetMs => Math.abs(now + presetMs - field.value) < PRESET_TOLERANCE_MS,
  );

  function getPresetLabel(presetMs: number): string {
    return presetMs > DEFAULT_AVAILABILITY_MS
      ? t('availability.days', { dayCount: presetMs / DAY_MS })
      : t('availability.hours', { hourCount: presetMs / HOUR_MS });
  }

  // Android's time dialog ignores the picker's minimum and maximum.
  function chooseTime(time: number, closeSheet: () => void) {
    const durationMs = time - Date.now();
    const isValid = durationMs > 0 && durationMs <= MAX_AVAILABILITY_MS;
    setIsPickerOpen(false);
    setIsTimeRefused(!isValid);
    if (isValid) {
      field.onChange(time);
      closeSheet();
    }
  }

  const deadlineText = format.deadline(field.value, now);
  const options = [
    ...PRESETS_MS.map(presetMs => ({
      value: presetMs,
      label: getPresetLabel(presetMs),
      description: format.deadline(now + presetMs, now),
    })),
    {
      value: CUSTOM,
      label: t('availability.custom'),
      description: selectedPresetMs
        ? t('availability.customHint')
        : deadlineText,
    },
  ];

  return (
    <OptionChip
      icon="time-outline"
      label={selectedPresetMs ? getPresetLabel(selectedPresetMs) : deadlineText}
      sheetTitle={t('availability.title')}
    >
      {closeSheet => (
        <>
          <OptionList<number | string>
            label={t('availability.title')}
            options={options}
            value={selectedPresetMs ?? CUSTOM}
            onChange={value =>
              typeof value === 'number'
                ? chooseTime(Date.now() + value, closeSheet)
                : setIsPickerOpen(true)
            }
          />
          <FieldError
            message={
              isTimeRefused ? t('errors:availability_invalid') : undefined
            }
          />
          {isPickerOpen && (
            <DateTimeDialog
              mode="datetime"
              initialValue={new Date(field.value)}
              minimumValue={new Date(now)}
              maximumValue={new Date(now + MAX_AVAILABILITY_MS)}
              onConfirm={date => chooseTime(date.getTime(), closeSheet)}
              onCancel={() => setIsPickerOpen(false)}
            />
          )}
        </>
      )}
    </OptionChip>
  );
}
