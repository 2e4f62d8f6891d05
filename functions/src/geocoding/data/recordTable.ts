/** JSON records in one buffer. Only the records that are read get decoded. */
export interface RecordTable {
  bytes: Uint8Array;
  /** Record `i` spans `offsets[i]` to `offsets[i + 1]`. */
  offsets: Uint32Array;
}

const textDecoder = new TextDecoder();

export function createRecordTable<Row>(rows: readonly Row[]): RecordTable {
  const encodedRows = rows.map(row => Buffer.from(JSON.stringify(row)));
  const offsets = new Uint32Array(rows.length + 1);
  let byteCount = 0;
  encodedRows.forEach((encodedRow, index) => {
    byteCount += encodedRow.length;
    offsets[index + 1] = byteCount;
  });
  return { bytes: Buffer.concat(encodedRows), offsets };
}

export function readRecord<Row>(table: RecordTable, index: number): Row {
  const { bytes, offsets } = table;
  const encodedRow = bytes.subarray(offsets[index], offsets[index + 1]);
  return JSON.parse(textDecoder.decode(encodedRow));
}
