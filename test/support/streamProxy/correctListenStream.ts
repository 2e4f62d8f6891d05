import protos from '@google-cloud/firestore/build/protos/v1.json';
import { fromJSON, type MethodDefinition } from '@grpc/proto-loader';
import { createCreationOrderer, type ListenResponse } from './orderCreations';

/** A gRPC frame starts with a compression flag and a 32-bit message length. */
const HEADER_SIZE = 5;
const MAX_MESSAGE_SIZE = 2 * 1024 * 1024;

export const { Listen: LISTEN_METHOD } = fromJSON(protos, { longs: String })[
  'google.firestore.v1.Firestore'
] as Record<'Listen', MethodDefinition<object, ListenResponse>>;

export function encodeFrame(response: ListenResponse): Buffer {
  const message = LISTEN_METHOD.responseSerialize(response);
  const header = Buffer.alloc(HEADER_SIZE);
  header.writeUInt32BE(message.length, 1);
  return Buffer.concat([header, message]);
}

/**
 * The emulator sometimes interleaves the bytes of two responses
 * (firebase/firebase-tools#8654). This throws when they no longer form frames.
 */
async function* decodeFrames(chunks: AsyncIterable<Buffer>) {
  let pendingBytes = Buffer.alloc(0);
  for await (const chunk of chunks) {
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    while (pendingBytes.length >= HEADER_SIZE) {
      const messageSize = pendingBytes.readUInt32BE(1);
      if (pendingBytes[0] !== 0 || messageSize > MAX_MESSAGE_SIZE) {
        throw new Error('The emulator sent an invalid frame header.');
      }
      const frameSize = HEADER_SIZE + messageSize;
      if (pendingBytes.length < frameSize) {
        break;
      }
      const response: ListenResponse = LISTEN_METHOD.responseDeserialize(
        pendingBytes.subarray(HEADER_SIZE, frameSize),
      );
      if (Object.keys(response).length !== 1) {
        throw new Error('The emulator sent an invalid ListenResponse.');
      }
      pendingBytes = pendingBytes.subarray(frameSize);
      yield response;
    }
  }
}

/** Maps the bytes of one Listen response stream to those that Firestore would send. */
export async function* correctListenStream(chunks: AsyncIterable<Buffer>) {
  const orderCreation = createCreationOrderer();
  for await (const response of decodeFrames(chunks)) {
    yield encodeFrame(orderCreation(response));
  }
}
