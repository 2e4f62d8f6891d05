import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { CameraLayout } from '../../components/scanner/CameraLayout';
import { CameraProblemMessage } from '../../components/scanner/CameraProblemMessage';
import { ManualEntryForm } from '../../components/scanner/ManualEntryForm';
import { useCameraAccess } from '../../components/scanner/useCameraAccess';
import { useManualEntry } from '../../components/scanner/useManualEntry';
import { Screen } from '../../components/Screen';
import { radius } from '../../libs/theme';
import { RecentScans } from './RecentScans';
import { ScannerIntro } from './ScannerIntro';
import { ScanResult } from './ScanResult';
import { useRecentScans } from './useRecentScans';

export function ScannerScreen() {
  const { t } = useTranslation('scanner');
  const camera = useCameraAccess();
  const recent = useRecentScans();
  const [barcode, setBarcode] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const manualEntry = useManualEntry(setBarcode);

  function correctBarcode(mistypedBarcode: string) {
    setBarcode(null);
    manualEntry.setText(mistypedBarcode);
    manualEntry.setIsSheetOpen(camera.isReady);
  }

  const result = barcode && (
    <ScanResult
      key={`${barcode}:${retryCount}`}
      barcode={barcode}
      dismissLabel={t(
        camera.isReady ? 'result.scanNext' : 'result.checkAnother',
      )}
      onDismiss={() => setBarcode(null)}
      onRetry={() => setRetryCount(retryCount + 1)}
      onCorrect={() => correctBarcode(barcode)}
      onSettled={recent.recordScan}
    />
  );
  const offlineBanner = (
    <OfflineBanner message={t('intro.offline')} style={styles.banner} />
  );
  const recentScans = (
    <RecentScans
      scans={recent.scans}
      onSelect={setBarcode}
      onClear={recent.clearScans}
    />
  );

  if (camera.problem) {
    return (
      // The key resets the scroll position when a result replaces the form.
      <Screen
        key={barcode}
        isScrollable
        hasTabBar
        header={<Header title={t('header')} leading="logo" />}
      >
        {result ?? (
          <>
            {offlineBanner}
            <CameraProblemMessage
              problem={camera.problem}
              onResolve={camera.resolveProblem}
            />
            <ManualEntryForm {...manualEntry.formProps} />
          </>
        )}
        {recentScans}
      </Screen>
    );
  }
  return (
    <CameraLayout
      camera={camera}
      manualEntry={manualEntry}
      hasTabBar
      isPanelLow={barcode === null}
      contentKey={barcode}
      onScan={setBarcode}
    >
      {result ?? (
        <>
          <ScannerIntro />
          {offlineBanner}
          {recentScans}
        </>
      )}
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.md },
});
