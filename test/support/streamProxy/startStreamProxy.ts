import http2, {
  type ClientHttp2Session,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import { LOOPBACK_HOST, startListening } from '../../../dev/environment/ports';
import type { AddCleanup } from '../../../scripts/shared/runCommand';
import { correctListenStream, LISTEN_METHOD } from './correctListenStream';

/** The SDK reconnects at once after this status. */
const GRPC_UNAVAILABLE = 14;

async function forwardCall(
  emulator: ClientHttp2Session,
  call: ServerHttp2Stream,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const upstream = call.pipe(emulator.request(headers));
  let trailers = {};
  // An immediate refusal carries its status in the headers.
  for (const event of ['response', 'trailers']) {
    upstream.on(event, ({ 'grpc-status': code, 'grpc-message': message }) => {
      trailers = { 'grpc-status': code, 'grpc-message': message };
    });
  }
  call.on('wantTrailers', () => call.sendTrailers(trailers));
  // The emulator never answers a commit that notifies a cancelled stream, so a
  // call is always half-closed and read to its end.
  call.on('close', () => upstream.end());
  call.on('error', () => upstream.end());
  call.respond(
    { 'content-type': 'application/grpc' },
    { waitForTrailers: true },
  );

  const chunks = upstream.iterator({ destroyOnReturn: false });
  const isListen = headers[':path'] === LISTEN_METHOD.path;
  try {
    for await (const chunk of isListen ? correctListenStream(chunks) : chunks) {
      call.write(chunk);
    }
  } catch (error) {
    trailers = { 'grpc-status': GRPC_UNAVAILABLE, 'grpc-message': `${error}` };
    call.unpipe(upstream);
    upstream.end().resume();
  }
  call.end();
}

/**
 * Forwards the test phones' gRPC calls to the Firestore emulator, and corrects
 * its Listen streams. Returns the proxy's port.
 */
export function startStreamProxy(
  emulatorPort: number,
  addCleanup: AddCleanup,
): Promise<number> {
  const emulator = http2.connect(`http://${LOOPBACK_HOST}:${emulatorPort}`);
  const server = http2.createServer();
  server.on('stream', (call, headers) => forwardCall(emulator, call, headers));
  addCleanup(() => {
    server.close();
    emulator.destroy();
  });
  return startListening(server, 0);
}
