import { getDepositValue, getTotalCount } from '@kapsel/domain/containers';
import type { Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { AnimatedAmount } from '../AnimatedAmount';
import { AppText } from '../AppText';
import { CountsSummary } from '../CountsSummary';
import { useAnnouncement } from '../useAnnouncement';
import { LastScanStatus } from './LastScanStatus';
import { PendingScan } from './PendingScan';
import {
  type CountedScan,
  getPendingBarcode,
  getScannedCounts,
  type ScanCounterAction,
} from './countedScans';

interface CounterPanelProps {
  scans: CountedScan[];
  dispatch: Dispatch<ScanCounterAction>;
}

export function CounterPanel({ scans, dispatch }: CounterPanelProps) {
  const { t } = useTranslation();
  const counts = getScannedCounts(scans);
  const countText = t('containerCount', { count: getTotalCount(counts) });
  const barcode = getPendingBarcode(scans);
  useAnnouncement(countText);

  return (
    <>
      {barcode ? (
        <PendingScan
          key={barcode}
          barcode={barcode}
          onIdentified={identification =>
            dispatch({ type: 'identified', barcode, identification })
          }
          onSkip={() => dispatch({ type: 'skipped', barcode })}
        />
      ) : (
        <LastScanStatus identification={scans.at(-1)?.identification ?? null} />
      )}
      <View style={styles.total}>
        <AnimatedAmount variant="largeTitle" value={getDepositValue(counts)} />
        <AppText variant="subhead" tone="muted" isTabular>
          {countText}
        </AppText>
      </View>
      <CountsSummary counts={counts} />
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
