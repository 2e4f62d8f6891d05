import {
  handoverModeSchema,
  type PickupHours,
  pickupHoursSchema,
} from '@kapsel/domain/packages';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { OptionList } from '../../components/OptionList';
import { formatPickupHours } from '../../components/packages/packageText.utils';
import { HANDOVER_ICONS } from '../../components/packages/PickupTerms';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeOfDayRow } from '../../components/TimeOfDayRow';
import { OptionChip } from './OptionChip';
import type { DraftControl } from './packageDraft';

const DEFAULT_HOURS: PickupHours = { fromMinute: 8 * 60, toMinute: 20 * 60 };

interface PickupHoursEditorProps {
  hours: PickupHours | null;
  onChange: (hours: PickupHours | null) => void;
}

function PickupHoursEditor({ hours, onChange }: PickupHoursEditorProps) {
  const { t } = useTranslation('post');
  const isValid = pickupHoursSchema.nullable().safeParse(hours).success;

  return (
    <>
      <View>
        <SwitchRow
          title={t('terms.hours')}
          value={hours !== null}
          onValueChange={isOn => onChange(isOn ? DEFAULT_HOURS : null)}
        />
        {hours && (
          <>
            <TimeOfDayRow
              title={t('terms.from')}
              minuteOfDay={hours.fromMinute}
              onChange={fromMinute => onChange({ ...hours, fromMinute })}
            />
            <TimeOfDayRow
              title={t('terms.to')}
              minuteOfDay={hours.toMinute}
              onChange={toMinute => onChange({ ...hours, toMinute })}
            />
          </>
        )}
      </View>
      <FieldError message={isValid ? undefined : t('terms.sameHours')} />
    </>
  );
}

export function TermsChip({ control }: { control: DraftControl }) {
  const { t } = useTranslation(['post', 'packages', 'common']);
  const { field: mode } = useController({ control, name: 'handoverMode' });
  const { field: hours } = useController({ control, name: 'pickupHours' });
  const modeLabel = t(`terms.${mode.value}.shortLabel`);

  return (
    <OptionChip
      icon={HANDOVER_ICONS[mode.value]}
      label={
        hours.value
          ? `${modeLabel}, ${formatPickupHours(hours.value)}`
          : modeLabel
      }
      sheetTitle={t('terms.title')}
    >
      {closeSheet => (
        <>
          <OptionList
            label={t('terms.title')}
            options={handoverModeSchema.options.map(value => ({
              value,
              icon: HANDOVER_ICONS[value],
              label: t(`packages:handoverMode.${value}`),
              description: t(`terms.${value}.description`),
            }))}
            value={mode.value}
            onChange={mode.onChange}
          />
          <PickupHoursEditor hours={hours.value} onChange={hours.onChange} />
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        </>
      )}
    </OptionChip>
  );
}
