import net from 'node:net';
import {
  assertPortsFree,
  closeServer,
  findFreePorts,
  startListening,
} from './ports';

test('a busy port is reported by number and name', async () => {
  const server = net.createServer();
  const port = await startListening(server, 0);

  const error = await assertPortsFree({ metro: port }).catch(reason => reason);
  await closeServer(server);

  expect(error.message).toContain(`Port ${port} (metro) is in use.`);
});

test('free ports pass the check', async () => {
  const ports = await findFreePorts(['first', 'second']);

  await expect(assertPortsFree(ports)).resolves.toBeUndefined();
});
