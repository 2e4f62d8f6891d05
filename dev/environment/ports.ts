import { once } from 'node:events';
import net from 'node:net';
import { CommandError } from '../../scripts/shared/CommandError';

export const LOOPBACK_HOST = '127.0.0.1';

export async function startListening(
  server: net.Server,
  port: number,
  host = LOOPBACK_HOST,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as net.AddressInfo).port;
}

export async function closeServer(server: net.Server): Promise<void> {
  await once(server.close(), 'close');
}

/** Returns a distinct unused port for each of `names`. */
export async function findFreePorts<Name extends string>(
  names: readonly Name[],
): Promise<Record<Name, number>> {
  const probes = names.map(name => ({ name, server: net.createServer() }));
  const entries = await Promise.all(
    probes.map(async ({ name, server }) => [
      name,
      await startListening(server, 0),
    ]),
  );
  await Promise.all(probes.map(({ server }) => closeServer(server)));
  return Object.fromEntries(entries);
}

async function assertPortFree(name: string, port: number, host: string) {
  const server = net.createServer();
  try {
    await startListening(server, port, host);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new CommandError(
      code === 'EADDRINUSE'
        ? `Port ${port} (${name}) is in use. Stop the program that listens on it and try again.`
        : `Cannot listen on ${host}:${port} (${name}): ${code}.`,
    );
  }
  await closeServer(server);
}

/** Checks each port on loopback and on `host`. */
export async function assertPortsFree(
  portsByName: Record<string, number>,
  host = LOOPBACK_HOST,
): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    for (const address of new Set([LOOPBACK_HOST, host])) {
      await assertPortFree(name, port, address);
    }
  }
}
