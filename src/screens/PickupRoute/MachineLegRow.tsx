import type { Machine } from '@kapsel/domain/machines';
import type { RouteLeg } from '@kapsel/domain/pickupRoute';
import { useNavigation } from '@react-navigation/native';
import { MachinePin } from '../../components/machines/MachinePin';
import { useMachineStatusLabel } from '../../components/machines/useMachineStatusLabel';
import { joinTextParts } from '../../libs/utils/text.utils';
import { RouteLegRow } from './RouteLegRow';

interface MachineLegRowProps {
  leg: RouteLeg<Machine>;
  now: number;
}

export function MachineLegRow({ leg, now }: MachineLegRowProps) {
  const navigation = useNavigation();
  const getStatusLabel = useMachineStatusLabel();
  const machine = leg.destination;

  return (
    <RouteLegRow
      leg={leg}
      marker={<MachinePin machine={machine} now={now} />}
      title={machine.name}
      detail={joinTextParts(getStatusLabel(machine, now), machine.address)}
      onPress={() =>
        navigation.navigate('MachineDetail', { machineId: machine.id })
      }
    />
  );
}
