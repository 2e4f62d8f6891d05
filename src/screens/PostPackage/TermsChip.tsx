import {
  handoverModeSchema,
  type PickupHours,
  pickupHoursSchema,
} from '@kapsel/domain/packages';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OptionList } from '../../components/OptionList';
import { formatPickupHours } from '../../components/packages/packageText.utils';
import { HANDOVER_ICONS } from '../../components/packages/PickupTerms';
import { TimeRangeField } from '../../components/TimeRangeField';
import { OptionChip } from './OptionChip';
import type { DraftControl } from './packageDraft';

const DEFAULT_HOURS: PickupHours = { fromMinute: 8 * 60, toMinute: 20 * 60 };

export function TermsChip({ control }: { control: DraftControl }) {
  const { t } = useTranslation(['post', 'packages', 'common']);
  const { field: mode } = useController({ control, name: 'handoverMode' });
  const { field: hours } = useController({ control, name: 'pickupHours' });
  const areHoursValid = pickupHoursSchema
    .nullable()
    .safeParse(hours.value).success;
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
          <TimeRangeField
            title={t('terms.hours')}
            fromLabel={t('terms.from')}
            toLabel={t('terms.to')}
            value={hours.value}
            defaultRange={DEFAULT_HOURS}
            error={areHoursValid ? undefined : t('terms.sameHours')}
            onChange={hours.onChange}
          />
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        </>
      )}
    </OptionChip>
  );
}
