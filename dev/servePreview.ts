import express from 'express';
import { createConnectMiddleware, loadConfig } from 'metro';
import http from 'node:http';
import path from 'node:path';
import { runCommand } from '../scripts/shared/runCommand';
import { PROJECT_DIRECTORY } from './environment/paths';
import { startListening, LOOPBACK_HOST } from './environment/ports';
import type { PreviewEnvironment } from './shared/previewEnvironment';

const DIRECTORIES_BY_ROUTE = {
  '/': 'dev/preview/public',
  '/tiles': 'assets/tiles',
  '/leaflet': 'node_modules/leaflet/dist',
  '/inter': 'node_modules/@fontsource-variable/inter',
};

// Runs as a child process of `startPreview`, which passes the environment.
runCommand(async addCleanup => {
  const environment: PreviewEnvironment = JSON.parse(process.argv[2] ?? '');
  const { ports } = environment;

  const metroConfig = await loadConfig({
    config: path.join(PROJECT_DIRECTORY, 'dev/preview/metro.config.js'),
  });
  const metro = await createConnectMiddleware(metroConfig, { watch: true });
  addCleanup(metro.end);

  const app = express();
  for (const [route, directory] of Object.entries(DIRECTORIES_BY_ROUTE)) {
    const root = path.join(PROJECT_DIRECTORY, directory);
    app.use(route, express.static(root, { extensions: ['html'] }));
  }
  app.get('/environment.json', (_request, response) => {
    response.json(environment);
  });
  app.get('/mail.json', async (_request, response) => {
    const mails = await fetch(`http://${LOOPBACK_HOST}:${ports.mailApi}`);
    response.json(await mails.json());
  });
  if (environment.isReleaseMode) {
    app.get(/\.bundle$/, (request, _response, next) => {
      request.url += '&dev=false&minify=false';
      next();
    });
  }
  app.use(metro.middleware);

  await startListening(http.createServer(app), ports.preview);
  process.send?.('listening');
  return new Promise<number>(resolve =>
    process.on('disconnect', () => resolve(0)),
  );
});
