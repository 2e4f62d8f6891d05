import { machineKindSchema } from '@kapsel/domain/machines';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  machineFiltersChanged,
  selectMachineFilters,
} from '../../store/map/map.slice';
import { ChipGroup } from '../ChipGroup';
import { SwitchRow } from '../SwitchRow';

export function MachineFilterFields() {
  const { t } = useTranslation('map');
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectMachineFilters);

  return (
    <>
      <SwitchRow
        title={t('filters.workingNow')}
        subtitle={t('filters.workingNowDetail')}
        value={filters.isWorkingOnly}
        onValueChange={isWorkingOnly =>
          dispatch(machineFiltersChanged({ isWorkingOnly }))
        }
      />
      <ChipGroup
        title={t('filters.kind')}
        values={machineKindSchema.options}
        getLabel={kind => t(`filters.kinds.${kind}`)}
        isSelected={kind => filters.kind === kind}
        onPress={kind =>
          dispatch(
            machineFiltersChanged({
              kind: filters.kind === kind ? null : kind,
            }),
          )
        }
      />
    </>
  );
}
