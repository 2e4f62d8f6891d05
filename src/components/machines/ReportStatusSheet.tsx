import type { Machine } from '@kapsel/domain/machines';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Sheet } from '../Sheet';
import { ReportStatusPanel } from './ReportStatusPanel';

interface ReportStatusSheetProps {
  machine: Machine;
  isOpen: boolean;
  onClose(): void;
}

export function ReportStatusSheet({
  machine,
  isOpen,
  onClose,
}: ReportStatusSheetProps) {
  const { t } = useTranslation('machines');

  return (
    <Sheet isOpen={isOpen} title={t('report.title')} onClose={onClose}>
      <AppText variant="subhead" tone="muted">
        {machine.name}
      </AppText>
      <ReportStatusPanel machineId={machine.id} onAccepted={onClose} />
    </Sheet>
  );
}
