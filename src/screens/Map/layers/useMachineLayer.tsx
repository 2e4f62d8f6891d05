import { getMachineStatus, type Machine } from '@kapsel/domain/machines';
import {
  getMachineCoordinates,
  matchesMachineFilters,
} from '@kapsel/domain/mapQuery';
import { useTranslation } from 'react-i18next';
import { MachinePin } from '../../../components/machines/MachinePin';
import { useMachineStatusLabel } from '../../../components/machines/useMachineStatusLabel';
import type { MapMarker } from '../../../device/map/map.types';
import { useAppSelector } from '../../../store/hooks';
import { selectMachineFilters } from '../../../store/map/map.slice';
import type { LayerOptions, LayerView } from './layer.types';
import { useMarkers } from './useMarkers';
import { useViewportPins } from './useViewportPins';

export function useMachineLayer({
  viewport,
  selectedId,
  now,
}: LayerOptions): LayerView<Machine> {
  const { t } = useTranslation('map');
  const getStatusLabel = useMachineStatusLabel();
  const filters = useAppSelector(selectMachineFilters);
  const { mode, query, pins, getAreaContent } = useViewportPins(
    'machines',
    viewport,
    getMachineCoordinates,
    now,
  );

  function getVariant(machine: Machine) {
    const { status, isStale } = getMachineStatus(machine, now);
    return isStale ? 'stale' : status;
  }

  function buildMarker(machine: Machine): MapMarker {
    const isSelected = machine.id === selectedId;
    return {
      id: machine.id,
      coordinates: getMachineCoordinates(machine),
      anchor: 'center',
      accessibilityLabel: t('machines.pin', {
        name: machine.name,
        status: getStatusLabel(machine, now),
      }),
      content: (
        <MachinePin machine={machine} now={now} isSelected={isSelected} />
      ),
    };
  }

  const shownPins = pins.filter(pin =>
    matchesMachineFilters(pin, filters, now),
  );
  const selectedPin =
    selectedId === null ? undefined : query.pinsById[selectedId];

  return {
    mode,
    query,
    shownPins,
    selectedPin,
    clusteredMarkers: useMarkers(
      shownPins.filter(({ id }) => id !== selectedId),
      getVariant,
      buildMarker,
    ),
    fixedMarkers: useMarkers(
      selectedPin ? [selectedPin] : [],
      getVariant,
      buildMarker,
    ),
    areaContent: getAreaContent(shownPins, pins),
  };
}
