import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

const FONT_DIRECTORY = path.dirname(
  require.resolve('@fontsource-variable/inter'),
);
const PAGE_HTML =
  '<!doctype html><link rel="stylesheet" href="/fonts/index.css">';

/**
 * Exchanges features and pixels with the page over HTTP, because both are too
 * large to pass quickly through the browser's control protocol.
 */
export async function startRenderServer() {
  const exchange: { geoJson: string; pixels: Buffer } = {
    geoJson: '',
    pixels: Buffer.alloc(0),
  };

  async function getResponseBody(request: IncomingMessage) {
    const { url = '/' } = request;
    if (url === '/pixels') {
      exchange.pixels = await buffer(request);
      return '';
    }
    if (url.startsWith('/fonts/')) {
      const fontPath = path.normalize(url.slice('/fonts'.length));
      return readFile(path.join(FONT_DIRECTORY, fontPath));
    }
    return url === '/features' ? exchange.geoJson : PAGE_HTML;
  }

  const server = createServer((request, response) => {
    getResponseBody(request).then(
      body =>
        response.writeHead(200, { 'Cache-Control': 'no-store' }).end(body),
      () => response.writeHead(404).end(),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  return {
    origin: `http://127.0.0.1:${port}`,
    exchange,
    close: () => server.close(),
  };
}
