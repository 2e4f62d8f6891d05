/** How long a barcode must be out of view before it counts as a new container. */
export const SCAN_REARM_MS = 1000;

/** Takes the barcodes of one camera frame and returns the one to report, if any. */
export type ScanFilter = (barcodes: string[], now: number) => string | null;

/**
 * Reports a barcode once two consecutive frames agree on it, since one frame
 * can be misread, and not again while that barcode stays in view.
 */
export function createScanFilter(): ScanFilter {
  let previousFrame = { barcodes: [] as string[], readAt: 0 };
  const lastSeenAtByReported = new Map<string, number>();

  function updateReported(barcodes: string[], now: number) {
    for (const [barcode, lastSeenAt] of lastSeenAtByReported) {
      if (now - lastSeenAt >= SCAN_REARM_MS) {
        lastSeenAtByReported.delete(barcode);
      } else if (barcodes.includes(barcode)) {
        lastSeenAtByReported.set(barcode, now);
      }
    }
  }

  return (barcodes, now) => {
    updateReported(barcodes, now);
    const isConsecutive = now - previousFrame.readAt < SCAN_REARM_MS;
    const previousBarcodes = isConsecutive ? previousFrame.barcodes : [];
    previousFrame = { barcodes, readAt: now };

    const confirmedBarcode = barcodes.find(
      barcode =>
        previousBarcodes.includes(barcode) &&
        !lastSeenAtByReported.has(barcode),
    );
    if (confirmedBarcode === undefined) {
      return null;
    }
    lastSeenAtByReported.set(confirmedBarcode, now);
    return confirmedBarcode;
  };
}
