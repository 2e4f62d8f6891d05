import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { correctListenStream, encodeFrame } from './correctListenStream';

const frame = encodeFrame({ documentDelete: { document: 'products/1' } });

function readCorrectedStream(chunks: Buffer[]) {
  return buffer(correctListenStream(Readable.from(chunks)));
}

test('a frame that arrives in two chunks is forwarded whole', async () => {
  const chunks = [frame.subarray(0, 7), frame.subarray(7)];

  await expect(readCorrectedStream(chunks)).resolves.toEqual(frame);
});

test('a message without its header ends the stream', async () => {
  await expect(readCorrectedStream([frame.subarray(5)])).rejects.toThrow(
    'invalid frame header',
  );
});
