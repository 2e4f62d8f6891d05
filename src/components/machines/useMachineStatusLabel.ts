import { getMachineStatus, type Machine } from '@kapsel/domain/machines';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export function useMachineStatusLabel() {
  const { t } = useTranslation('machines');

  return useCallback(
    (machine: Machine, now: number): string => {
      const { status, isStale } = getMachineStatus(machine, now);
      const label = t(`status.${status}`);
      return isStale ? t('lastKnown', { status: label }) : label;
    },
    [t],
  );
}
