import type { ContainerCounts } from '@kapsel/domain/containers';
import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';
import { FullScreenModal } from '../FullScreenModal';
import { canUndo, reduceScans } from './countedScans';
import { ScanCounterView } from './ScanCounterView';

interface ScanCounterModalProps {
  isOpen: boolean;
  onClose(): void;
  /** Receives the containers scanned since the modal opened. */
  onDone(counts: ContainerCounts): void;
}

export function ScanCounterModal({ isOpen, ...props }: ScanCounterModalProps) {
  return isOpen ? <OpenScanCounterModal {...props} /> : null;
}

function OpenScanCounterModal({
  onClose,
  onDone,
}: Omit<ScanCounterModalProps, 'isOpen'>) {
  const { t } = useTranslation(['scanner', 'common']);
  const [scans, dispatch] = useReducer(reduceScans, []);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function requestClose() {
    if (canUndo(scans)) {
      setIsConfirmingClose(true);
    } else {
      onClose();
    }
  }

  return (
    <FullScreenModal isOpen onClose={requestClose}>
      <ScanCounterView
        scans={scans}
        dispatch={dispatch}
        isPaused={isConfirmingClose}
        onClose={requestClose}
        onDone={onDone}
      />
      <ConfirmSheet
        isOpen={isConfirmingClose}
        title={t('counter.discardTitle')}
        message={t('counter.discardMessage')}
        confirmLabel={t('common:actions.discard')}
        cancelLabel={t('counter.keepScanning')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingClose(false)}
      />
    </FullScreenModal>
  );
}
