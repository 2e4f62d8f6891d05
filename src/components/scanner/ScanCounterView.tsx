import { type ContainerCounts, getTotalCount } from '@kapsel/domain/containers';
import type { Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { CameraLayout } from './CameraLayout';
import { CameraProblemMessage } from './CameraProblemMessage';
import { CounterPanel } from './CounterPanel';
import { ManualEntryForm } from './ManualEntryForm';
import {
  canUndo,
  type CountedScan,
  getPendingBarcode,
  getScannedCounts,
  type ScanCounterAction,
} from './countedScans';
import { useCameraAccess } from './useCameraAccess';
import { useManualEntry } from './useManualEntry';

interface ScanCounterViewProps {
  scans: CountedScan[];
  dispatch: Dispatch<ScanCounterAction>;
  isPaused: boolean;
  onClose(): void;
  onDone(counts: ContainerCounts): void;
}

export function ScanCounterView({
  scans,
  dispatch,
  isPaused,
  onClose,
  onDone,
}: ScanCounterViewProps) {
  const { t } = useTranslation('scanner');
  const camera = useCameraAccess();
  const addScan = (barcode: string) => dispatch({ type: 'scanned', barcode });
  const manualEntry = useManualEntry(addScan);
  const counts = getScannedCounts(scans);
  // Scans that wait behind a pending barcode are not in `counts` yet.
  const canSubmit =
    getTotalCount(counts) > 0 && getPendingBarcode(scans) === null;

  const panel = <CounterPanel scans={scans} dispatch={dispatch} />;
  const footer = (
    <ButtonRow>
      <Button
        label={t('counter.undo')}
        icon="arrow-undo-outline"
        variant="secondary"
        isDisabled={!canUndo(scans)}
        onPress={() => dispatch({ type: 'undone' })}
      />
      <Button
        label={t('counter.submit')}
        icon="checkmark"
        isDisabled={!canSubmit}
        onPress={() => onDone(counts)}
      />
    </ButtonRow>
  );

  if (camera.problem) {
    const hasScans = scans.length > 0;
    const problemMessage = (
      <CameraProblemMessage
        problem={camera.problem}
        onResolve={camera.resolveProblem}
      />
    );
    return (
      <Screen
        isScrollable
        header={
          <Header
            title={t('counter.header')}
            leading="close"
            onLeadingPress={onClose}
          />
        }
        footer={hasScans && footer}
      >
        {hasScans ? panel : problemMessage}
        <ManualEntryForm {...manualEntry.formProps} />
        {hasScans && problemMessage}
      </Screen>
    );
  }
  return (
    <CameraLayout
      camera={camera}
      manualEntry={manualEntry}
      isPaused={isPaused}
      footer={footer}
      onScan={addScan}
      onClose={onClose}
    >
      {panel}
    </CameraLayout>
  );
}
