import { createInboxPushGateway } from '../../../functions/src/notifications/inboxPushGateway';
import { setUpServer } from '../../support/functions/setUpServer';
import { type CallByName, createFixture } from './createFixture';
import { dumpDatabase, type RawDocument, restoreDatabase } from './database';
import { listExamples, START_TIME } from './examples';
import { listCallables } from './listCallables';

const CALLABLES = new Map(
  listCallables().map(callable => [callable.contract.name, callable]),
);

export const CALLABLE_NAMES = [...CALLABLES.keys()].sort();

// UUIDs, the digests in notification ids, and Firestore's automatic ids.
const GENERATED_ID =
  /[0-9a-f]{8}-[0-9a-f-]{27}|(?<=_)[0-9a-f]{32}|(?<=\/|:")[A-Za-z0-9]{20}(?=")/g;

function sortKeys(_key: string, value: unknown) {
  return value instanceof Object && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => a.localeCompare(b)),
      )
    : value;
}

/** The documents as comparable text, without what may count every attempt: quotas and `updatedAt`. */
function formatDocuments(documents: RawDocument[]): string[] {
  return documents
    .filter(({ name }) => !name.includes('/quotas/'))
    .map(document =>
      JSON.stringify(document, (key, value) =>
        key === 'updatedAt' ? undefined : sortKeys(key, value),
      ),
    );
}

/**
 * A server whose tests all start from one stored fixture, with the real inbox
 * gateway. Call it once at the top of a test file.
 */
export function setUpFixture() {
  const server = setUpServer();
  let fixtureDocuments: RawDocument[];
  let examples: ReturnType<typeof listExamples>;

  const callByName: CallByName = (name, callerId, request) =>
    server.call(
      CALLABLES.get(name),
      callerId ? { id: callerId } : null,
      request,
    );

  function resetFakes() {
    server.clock.set(START_TIME);
    server.pushGateway.send.mockImplementation((userId, payload) =>
      createInboxPushGateway(server.firestore, START_TIME).send(
        userId,
        payload,
      ),
    );
  }

  async function restoreFixture() {
    resetFakes();
    await restoreDatabase(server, fixtureDocuments);
  }

  beforeAll(async () => {
    resetFakes();
    examples = listExamples(await createFixture(server, callByName));
    fixtureDocuments = await dumpDatabase(server);
  });

  return {
    server,
    restoreFixture,
    callByName,
    getExampleNames: () => Object.keys(examples).sort(),
    getCallerId: (name: string) => examples[name][0],
    getRequest: (name: string) => examples[name][1],
    callExample: (name: string) => callByName(name, ...examples[name]),
    callWith: (name: string, request: unknown) =>
      callByName(name, examples[name][0], request),

    /** How the database differs from the fixture. Generated ids are masked. */
    async readChanges() {
      const before = formatDocuments(fixtureDocuments);
      const after = formatDocuments(await dumpDatabase(server));
      const getName = (text: string) => JSON.parse(text).name;
      const [namesBefore, namesAfter] = [
        before.map(getName),
        after.map(getName),
      ];
      const fixtureText = before.join();
      const maskIds = (text: string) =>
        text.replace(GENERATED_ID, id =>
          fixtureText.includes(id) ? id : 'generated',
        );
      return {
        createdCount: namesAfter.filter(name => !namesBefore.includes(name))
          .length,
        deletedNames: namesBefore.filter(name => !namesAfter.includes(name)),
        writtenDocuments: after
          .filter(text => !before.includes(text))
          .map(text => JSON.stringify(JSON.parse(maskIds(text)), sortKeys))
          .sort(),
      };
    },
  };
}
