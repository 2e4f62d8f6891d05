import {
  CONTAINER_CLASSES,
  type ContainerClass,
} from '@kapsel/domain/containers';
import {
  PACKAGE_SORT_ORDERS,
  type PackageFilters,
} from '@kapsel/domain/mapQuery';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../libs/i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  packageFiltersChanged,
  selectPackageFilters,
} from '../../store/map/map.slice';
import { ChipGroup } from '../ChipGroup';

const LIMIT_CHOICES = {
  maxDistanceMeters: [500, 1000, 2000, 5000],
  minValue: [5, 10, 20, 50],
  maxWeightGrams: [2000, 5000, 10_000, 20_000],
} satisfies Partial<Record<keyof PackageFilters, number[]>>;

export function PackageFilterFields() {
  const { t } = useTranslation('map');
  const format = useFormat();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectPackageFilters);

  function updateFilters(change: Partial<PackageFilters>) {
    dispatch(packageFiltersChanged(change));
  }

  function toggleMaterial(material: ContainerClass) {
    const { materials } = filters;
    updateFilters({
      materials: materials.includes(material)
        ? materials.filter(other => other !== material)
        : [...materials, material],
    });
  }

  function renderLimit(
    field: keyof typeof LIMIT_CHOICES,
    getLabel: (value: number) => string,
  ) {
    return (
      <ChipGroup
        title={t(`filters.${field}`)}
        values={LIMIT_CHOICES[field]}
        getLabel={getLabel}
        isSelected={value => filters[field] === value}
        onPress={value =>
          updateFilters({ [field]: filters[field] === value ? null : value })
        }
      />
    );
  }

  return (
    <>
      {renderLimit('maxDistanceMeters', format.distance)}
      {renderLimit('minValue', format.compactMoney)}
      {renderLimit('maxWeightGrams', format.weight)}
      <ChipGroup
        title={t('filters.materials')}
        values={CONTAINER_CLASSES}
        getLabel={material => t(`filters.material.${material}`)}
        isSelected={material => filters.materials.includes(material)}
        onPress={toggleMaterial}
      />
      <ChipGroup
        title={t('filters.sortOrder')}
        values={PACKAGE_SORT_ORDERS}
        getLabel={sortOrder => t(`filters.sort.${sortOrder}`)}
        isSelected={sortOrder => filters.sortOrder === sortOrder}
        onPress={sortOrder => updateFilters({ sortOrder })}
      />
    </>
  );
}
