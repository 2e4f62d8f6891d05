import {
  type ClientReadableStream,
  credentials,
  makeClientConstructor,
  Server,
  ServerCredentials,
  type ServerDuplexStream,
  type ServerWritableStream,
  type ServiceError,
  status,
} from '@grpc/grpc-js';
import { fromJSON, type ServiceDefinition } from '@grpc/proto-loader';
import protos from '@google-cloud/firestore/build/protos/v1.json';
import { promisify } from 'node:util';
import { LOOPBACK_HOST } from '../../../dev/environment/ports';
import type { AddCleanup } from '../../../scripts/shared/runCommand';
import { createCreationOrderer } from './orderCreations';

const FIRESTORE_SERVICE = fromJSON(protos, { longs: String })[
  'google.firestore.v1.Firestore'
] as ServiceDefinition;
const FirestoreClient = makeClientConstructor(FIRESTORE_SERVICE, 'Firestore');

type FirestoreClient = InstanceType<typeof FirestoreClient>;
type DuplexCall = ServerDuplexStream<object, object>;

/**
 * The emulator sometimes interleaves the bytes of two responses, which reads as
 * an oversized message (firebase/firebase-tools#8654). The SDK waits a minute
 * after `RESOURCE_EXHAUSTED`, but reconnects at once after `UNAVAILABLE`.
 */
function toClientError({ code, details }: ServiceError) {
  const isCorrupted = code === status.RESOURCE_EXHAUSTED;
  return { code: isCorrupted ? status.UNAVAILABLE : code, details };
}

function forwardResponses(
  upstream: ClientReadableStream<object>,
  call: ServerWritableStream<object, object> | DuplexCall,
  mapResponse = (response: object) => response,
): void {
  call.on('cancelled', () => upstream.cancel());
  upstream.on('data', response => call.write(mapResponse(response)));
  upstream.on('end', () => call.end());
  upstream.on('error', error =>
    call.emit('error', toClientError(error as ServiceError)),
  );
}

function createHandlers(emulator: FirestoreClient) {
  return {
    Listen(call: DuplexCall) {
      const upstream = call.pipe(emulator.Listen(call.metadata));
      forwardResponses(upstream, call, createCreationOrderer());
    },
    Write(call: DuplexCall) {
      forwardResponses(call.pipe(emulator.Write(call.metadata)), call);
    },
    RunAggregationQuery(call: ServerWritableStream<object, object>) {
      const { request, metadata } = call;
      forwardResponses(emulator.RunAggregationQuery(request, metadata), call);
    },
  };
}

/**
 * Forwards the methods that the app uses to the Firestore emulator, and corrects
 * their response streams. Returns the proxy's port.
 */
export async function startStreamProxy(
  emulatorPort: number,
  addCleanup: AddCleanup,
): Promise<number> {
  const emulator = new FirestoreClient(
    `${LOOPBACK_HOST}:${emulatorPort}`,
    credentials.createInsecure(),
  );
  const server = new Server();
  server.addService(FIRESTORE_SERVICE, createHandlers(emulator));
  const port = await promisify(server.bindAsync).call(
    server,
    `${LOOPBACK_HOST}:0`,
    ServerCredentials.createInsecure(),
  );
  server.start();
  addCleanup(() => {
    server.forceShutdown();
    emulator.close();
  });
  return port;
}
