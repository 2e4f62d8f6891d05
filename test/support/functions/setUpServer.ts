import type { CallableContract, RequestOf } from '@kapsel/domain/common';
import { randomUUID } from 'node:crypto';
import type { Callable } from '../../../functions/src/runtime/defineCallable';
import type { ServerContext } from '../../../functions/src/runtime/serverContext';
import { createFakeClock } from '../../fakes/fakeClock';
import { createFakeMailer } from '../../fakes/fakeMailer';
import { createFakePushGateway } from '../../fakes/fakePushGateway';
import { createAdminClients } from '../adminClients';

export type TestServer = ReturnType<typeof setUpServer>;

function createFakes() {
  return {
    clock: createFakeClock(Date.now()),
    mailer: createFakeMailer(),
    pushGateway: createFakePushGateway(),
  };
}

async function deleteAllDocuments(projectId: string): Promise<void> {
  await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    { method: 'DELETE' },
  );
}

/**
 * Runs handlers in process against the Firestore and Auth emulators. Call it
 * once at the top of a test file. The file gets a project of its own, and each
 * test starts with an empty database, a new clock and new fakes.
 */
export function setUpServer(contextOverrides: Partial<ServerContext> = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const { close, ...admin } = createAdminClients(projectId);

  const server = {
    ...admin,
    ...createFakes(),
    projectId,
    /** The context for jobs and helpers, at the clock's current time. */
    getContext: (): ServerContext => ({
      now: server.clock.now,
      auth: admin.auth,
      firestore: admin.firestore,
      mailer: server.mailer,
      pushGateway: server.pushGateway,
      async loadGazetteer() {
        const { loadGazetteer } =
          await import('../../../functions/src/geocoding/loadGazetteer');
        return loadGazetteer();
      },
      getSignInCodeKey: () => 'test-key',
      ...contextOverrides,
    }),
    /** A `caller` of null is signed out. A refusal rejects with a DomainError. */
    call<Contract extends CallableContract>(
      callable: Callable<Contract>,
      caller: { id: string } | null,
      data: RequestOf<Contract>,
      { ipAddress = '192.0.2.1' } = {},
    ) {
      const call = { data, userId: caller?.id ?? null, ipAddress };
      return callable.execute(call, server.getContext());
    },
  };

  afterEach(async () => {
    Object.assign(server, createFakes());
    await deleteAllDocuments(projectId);
  });
  afterAll(close);
  return server;
}
