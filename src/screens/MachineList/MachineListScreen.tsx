import {
  getMachineCoordinates,
  matchesMachineFilters,
} from '@kapsel/domain/mapQuery';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MachineRow } from '../../components/machines/MachineRow';
import { NearbyList } from '../../components/nearby/NearbyList';
import { useNearbyPins } from '../../components/nearby/useNearbyPins';
import { useNow } from '../../libs/hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useAppSelector } from '../../store/hooks';
import { selectMachineFilters } from '../../store/map/map.slice';

export function MachineListScreen({
  navigation,
  route,
}: RootScreenProps<'MachineList'>) {
  const { t } = useTranslation('map');
  const now = useNow();
  const filters = useAppSelector(selectMachineFilters);
  const { entries, usableEntries, search } = useNearbyPins('machines', {
    mapCenter: route.params.center,
    getCoordinates: getMachineCoordinates,
    isUsable: machine => matchesMachineFilters(machine, filters, now),
    now,
  });

  return (
    <NearbyList
      layer="machines"
      search={search}
      entries={usableEntries}
      isFiltered={entries.length > 0}
      renderRow={({ pin, distanceMeters }) => (
        <MachineRow
          machine={pin}
          now={now}
          distanceMeters={distanceMeters}
          onPress={() =>
            navigation.navigate('MachineDetail', { machineId: pin.id })
          }
        />
      )}
      footerAction={
        <Button
          variant="accent"
          icon="add"
          label={t('machines.add')}
          onPress={() => navigation.navigate('AddMachine')}
        />
      }
    />
  );
}
