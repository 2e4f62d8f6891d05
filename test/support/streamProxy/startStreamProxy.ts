import {
  Client,
  credentials,
  type MethodDefinition,
  Server,
  ServerCredentials,
  type ServerDuplexStream,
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

/**
 * The emulator sometimes interleaves the bytes of two responses, which reads as
 * an oversized message (firebase/firebase-tools#8654). The SDK waits a minute
 * after `RESOURCE_EXHAUSTED`, but reconnects at once after `UNAVAILABLE`.
 */
function toClientError({ code, details }: ServiceError) {
  const isCorrupted = code === status.RESOURCE_EXHAUSTED;
  return { code: isCorrupted ? status.UNAVAILABLE : code, details };
}

function forwardStream(
  emulator: Client,
  method: MethodDefinition<object, object>,
  call: ServerDuplexStream<object, object>,
  mapResponse = (response: object) => response,
): void {
  const upstream = emulator.makeBidiStreamRequest(
    method.path,
    method.requestSerialize,
    method.responseDeserialize,
    call.metadata,
  );
  call.pipe(upstream);
  call.on('cancelled', () => upstream.cancel());
  upstream.on('data', response => call.write(mapResponse(response)));
  upstream.on('end', () => call.end());
  upstream.on('error', error =>
    call.emit('error', toClientError(error as ServiceError)),
  );
}

/**
 * Stands between the test phones and the Firestore emulator, and corrects the
 * two streams that the client SDK uses. Returns the proxy's port.
 */
export async function startStreamProxy(
  emulatorPort: number,
  addCleanup: AddCleanup,
): Promise<number> {
  const emulator = new Client(
    `${LOOPBACK_HOST}:${emulatorPort}`,
    credentials.createInsecure(),
  );
  const { Listen, Write } = FIRESTORE_SERVICE;
  const server = new Server();
  server.addService(
    { Listen, Write },
    {
      Listen: (call: ServerDuplexStream<object, object>) =>
        forwardStream(emulator, Listen, call, createCreationOrderer()),
      Write: (call: ServerDuplexStream<object, object>) =>
        forwardStream(emulator, Write, call),
    },
  );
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
