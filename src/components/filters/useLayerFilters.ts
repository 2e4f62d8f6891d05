import {
  countMachineFilters,
  countPackageFilters,
  DEFAULT_MACHINE_FILTERS,
  DEFAULT_PACKAGE_FILTERS,
} from '@kapsel/domain/mapQuery';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  machineFiltersChanged,
  type MapLayer,
  packageFiltersChanged,
  selectMachineFilters,
  selectPackageFilters,
} from '../../store/map/map.slice';

export function useLayerFilters(layer: MapLayer) {
  const dispatch = useAppDispatch();
  const filterCount = useAppSelector(state =>
    layer === 'packages'
      ? countPackageFilters(selectPackageFilters(state))
      : countMachineFilters(selectMachineFilters(state)),
  );

  function clearFilters() {
    dispatch(
      layer === 'packages'
        ? packageFiltersChanged(DEFAULT_PACKAGE_FILTERS)
        : machineFiltersChanged(DEFAULT_MACHINE_FILTERS),
    );
  }

  return { filterCount, clearFilters };
}
