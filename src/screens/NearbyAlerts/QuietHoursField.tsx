import { type AlertSettings, DEFAULT_QUIET_HOURS } from '@kapsel/domain/alerts';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/FieldError';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeOfDayRow } from '../../components/TimeOfDayRow';

interface QuietHoursFieldProps {
  value: AlertSettings['quietHours'];
  isInvalid: boolean;
  onChange(value: AlertSettings['quietHours']): void;
}

export function QuietHoursField({
  value,
  isInvalid,
  onChange,
}: QuietHoursFieldProps) {
  const { t } = useTranslation('alerts');

  return (
    <>
      <SwitchRow
        icon="moon-outline"
        title={t('quietHours')}
        subtitle={t('quietHoursHint')}
        value={value !== null}
        onValueChange={isOn => onChange(isOn ? DEFAULT_QUIET_HOURS : null)}
      />
      {value && (
        <>
          <TimeOfDayRow
            title={t('quietFrom')}
            minuteOfDay={value.fromMinute}
            onChange={fromMinute => onChange({ ...value, fromMinute })}
          />
          <TimeOfDayRow
            title={t('quietUntil')}
            minuteOfDay={value.toMinute}
            onChange={toMinute => onChange({ ...value, toMinute })}
          />
        </>
      )}
      <FieldError message={isInvalid ? t('quietHoursInvalid') : undefined} />
    </>
  );
}
