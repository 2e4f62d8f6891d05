import { productSchema } from '@kapsel/domain/products';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';
import { useDevice } from '../../device/DeviceContext';
import { useAccountStorage } from '../../libs/hooks/useAccountStorage';

const MAX_RECENT_SCAN_COUNT = 10;

const recentScanSchema = z.object({
  barcode: z.string(),
  /** Null when the barcode was unknown or could not be checked. */
  product: productSchema.nullable(),
});

export type RecentScan = z.infer<typeof recentScanSchema>;

const scansEntry = { key: 'recentScans', schema: z.array(recentScanSchema) };

/** The latest scan of each barcode, newest first. */
export function useRecentScans() {
  const storage = useAccountStorage();
  const { crashReporter } = useDevice();
  const [scans, setScans] = useState<RecentScan[]>();

  useEffect(() => {
    storage.read(scansEntry).then(storedScans => setScans(storedScans ?? []));
  }, [storage]);

  useEffect(() => {
    if (scans) {
      storage.write(scansEntry, scans).catch(crashReporter.reportError);
    }
  }, [scans, storage, crashReporter]);

  const recordScan = useCallback((scan: RecentScan) => {
    setScans(
      earlierScans =>
        earlierScans &&
        [
          scan,
          ...earlierScans.filter(({ barcode }) => barcode !== scan.barcode),
        ].slice(0, MAX_RECENT_SCAN_COUNT),
    );
  }, []);

  return { scans: scans ?? [], recordScan, clearScans: () => setScans([]) };
}
