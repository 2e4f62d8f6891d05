import { getMachineStatus, type Machine } from '@kapsel/domain/machines';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../libs/i18n';

interface MachineStatusNoteProps {
  machine: Machine;
  now: number;
}

/** How well the status is supported: by how many people, and how recently. */
export function MachineStatusNote({ machine, now }: MachineStatusNoteProps) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { statusUpdatedAt, confirmationCount } = machine;

  function getMessage() {
    if (statusUpdatedAt === null) {
      return t('machines.neverReported');
    }
    const age = format.age(statusUpdatedAt, now);
    return getMachineStatus(machine, now).status === 'unknown'
      ? t('machines.lastReport', { age })
      : t('machines.confirmations', { count: confirmationCount, age });
  }

  return <Notice tone="neutral" icon="people-outline" message={getMessage()} />;
}
