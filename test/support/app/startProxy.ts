import { randomInt } from 'node:crypto';
import http from 'node:http';
import {
  closeServer,
  startListening,
  LOOPBACK_HOST,
} from '../../../dev/environment/ports';

/**
 * - `offline`: no request arrives.
 * - `losingResponses`: requests take effect, but the connection breaks.
 * - `stalled`: requests take effect, but no response ever returns.
 */
export type ProxyMode = 'online' | 'offline' | 'losingResponses' | 'stalled';

/** The connection of one phone to one emulator, which a test can break. */
export async function startProxy(targetPort: number) {
  // Each phone has its own address (RFC 3849), so tests share no per-IP quota.
  const clientAddress = `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;
  const requestPaths: string[] = [];
  let mode: ProxyMode = 'online';

  const server = http.createServer((request, response) => {
    const requestMode = mode;
    if (requestMode === 'offline') {
      response.destroy();
      return;
    }
    requestPaths.push(request.url ?? '');
    const upstreamRequest = http.request({
      host: LOOPBACK_HOST,
      port: targetPort,
      agent: false,
      method: request.method,
      path: request.url,
      headers: { ...request.headers, 'x-forwarded-for': clientAddress },
    });
    upstreamRequest.on('error', () => response.destroy());
    upstreamRequest.on('response', upstream => {
      if (requestMode === 'online') {
        response.writeHead(upstream.statusCode ?? 502, upstream.headers);
        upstream.pipe(response);
        return;
      }
      upstream.resume();
      if (requestMode === 'losingResponses') {
        response.destroy();
      }
    });
    request.pipe(upstreamRequest);
  });

  return {
    port: await startListening(server, 0),
    requestPaths,
    setMode(value: ProxyMode) {
      mode = value;
    },
    async close() {
      const closing = closeServer(server);
      server.closeAllConnections();
      await closing;
    },
  };
}
