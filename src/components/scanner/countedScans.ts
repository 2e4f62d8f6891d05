import {
  type ContainerClass,
  type ContainerCounts,
  mapCounts,
} from '@kapsel/domain/containers';

export interface Identification {
  name: string;
  /** Null for a container without a deposit. */
  containerClass: ContainerClass | null;
}

export interface CountedScan {
  barcode: string;
  /** Null until the registry or the user identifies the barcode. */
  identification: Identification | null;
}

export type ScanCounterAction =
  | { type: 'scanned'; barcode: string }
  | { type: 'identified'; barcode: string; identification: Identification }
  | { type: 'skipped'; barcode: string }
  | { type: 'undone' };

function isUndoable({ identification }: CountedScan): boolean {
  return identification?.containerClass !== null;
}

/** A barcode is identified once, and its later scans inherit the answer. */
export function reduceScans(
  scans: CountedScan[],
  action: ScanCounterAction,
): CountedScan[] {
  switch (action.type) {
    case 'scanned': {
      const { barcode } = action;
      const earlierScan = scans.find(scan => scan.barcode === barcode);
      return [...scans, earlierScan ?? { barcode, identification: null }];
    }
    case 'identified': {
      const { barcode, identification } = action;
      return scans.map(scan =>
        scan.barcode === barcode ? { barcode, identification } : scan,
      );
    }
    case 'skipped':
      return scans.filter(scan => scan.barcode !== action.barcode);
    case 'undone': {
      // Scans without a deposit changed no count, so undo passes over them.
      const undoneIndex = scans.map(isUndoable).lastIndexOf(true);
      return scans.slice(0, Math.max(undoneIndex, 0));
    }
  }
}

export function canUndo(scans: CountedScan[]): boolean {
  return scans.some(isUndoable);
}

/** The first scanned barcode that awaits the registry's or the user's answer. */
export function getPendingBarcode(scans: CountedScan[]): string | null {
  return scans.find(scan => !scan.identification)?.barcode ?? null;
}

export function getScannedCounts(scans: CountedScan[]): ContainerCounts {
  return mapCounts(
    containerClass =>
      scans.filter(
        ({ identification }) =>
          identification?.containerClass === containerClass,
      ).length,
  );
}
