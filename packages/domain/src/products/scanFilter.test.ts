import { createScanFilter, SCAN_REARM_MS } from './scanFilter';

const FRAME_MS = 50;
const FIRST = '04963406';
const SECOND = '04904144';

/** The barcodes reported for `frames`, each of which lists the barcodes in view. */
function getReports(frames: string[][]) {
  const filterScan = createScanFilter();
  return frames.flatMap((barcodes, index) =>
    barcodes.length > 0 ? (filterScan(barcodes, index * FRAME_MS) ?? []) : [],
  );
}

function repeatFrame(barcodes: string[], durationMs: number): string[][] {
  return Array(durationMs / FRAME_MS).fill(barcodes);
}

test('requires two consecutive equal reads', () => {
  expect(getReports([[FIRST], [SECOND], [FIRST]])).toEqual([]);
  expect(getReports([[FIRST], [SECOND], [FIRST], [FIRST]])).toEqual([FIRST]);
});

test('does not pair two reads that are far apart', () => {
  const frames = [[FIRST], ...repeatFrame([], SCAN_REARM_MS), [FIRST]];

  expect(getReports(frames)).toEqual([]);
});

test('reports a barcode once while it stays in view', () => {
  expect(getReports(repeatFrame([FIRST], 10_000))).toEqual([FIRST]);
});

test('does not report again after a brief loss of focus or a misread', () => {
  const inView = repeatFrame([FIRST], 200);
  const frames = [...inView, ...repeatFrame([], 500), [SECOND], ...inView];

  expect(getReports(frames)).toEqual([FIRST]);
});

test('reports the same barcode again after it has left the view', () => {
  const inView = repeatFrame([FIRST], 200);
  const frames = [...inView, ...repeatFrame([], SCAN_REARM_MS), ...inView];

  expect(getReports(frames)).toEqual([FIRST, FIRST]);
});

test('reports each of two barcodes in view once', () => {
  expect(getReports(repeatFrame([FIRST, SECOND], 5000))).toEqual([
    FIRST,
    SECOND,
  ]);
});
