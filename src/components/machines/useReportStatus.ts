import type { ReportStatus } from '@kapsel/domain/machines';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useNow } from '../../libs/hooks/useNow';
import { useProfile } from '../../libs/hooks/useProfile';
import { useSubscription } from '../../libs/hooks/useSubscription';
import { createDocumentId } from '../../libs/utils/documentId.utils';
import { subscribeToCooldown } from '../../services/machines.service';
import { useReportMachineStatusMutation } from '../../store/machines.api';
import { useToast } from '../ToastContext';

export function useReportStatus(machineId: string, onAccepted?: () => void) {
  const { t } = useTranslation('machines');
  const { haptics } = useDevice();
  const showToast = useToast();
  const { id: userId } = useProfile();
  const now = useNow();
  const cooldown = useSubscription(subscribeToCooldown, [userId, machineId]);
  const [attemptId, setAttemptId] = useState(createDocumentId);
  const [sendReport, { data, error, isLoading, originalArgs }] =
    useReportMachineStatusMutation();

  // A new cooldown shows that the attempt was recorded, even if its reply was lost.
  const nextReportAt = cooldown.data?.nextReportAt ?? 0;
  useEffect(() => setAttemptId(createDocumentId()), [nextReportAt]);

  async function reportStatus(status: ReportStatus) {
    // Repeating a status after a timeout repeats its id, and so has one effect.
    const reportId = `${attemptId}-${status}`;
    const result = await sendReport({ reportId, machineId, status });
    if (!result.data) {
      return;
    }
    setAttemptId(createDocumentId());
    haptics.trigger('success');
    if (result.data.machine.status === status) {
      showToast(t('report.accepted'));
      onAccepted?.();
    }
  }

  const resolvedStatus = data?.machine.status;
  return {
    reportStatus,
    error,
    pendingStatus: isLoading ? originalArgs?.status : undefined,
    /** The majority's status, when it differs from the user's report. */
    majorityStatus:
      resolvedStatus === originalArgs?.status ? undefined : resolvedStatus,
    cooldownMs: nextReportAt > now ? nextReportAt - Date.now() : 0,
  };
}
