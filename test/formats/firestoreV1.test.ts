// v1/ holds the documents and the calls of format version 1, and never changes.
// When one of these tests fails, keep the old form working, or raise the version
// and run its migration in `beforeEach`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { alertSubscriptionSchema } from '@kapsel/domain/alerts';
import { blockSchema } from '@kapsel/domain/blocks';
import { DAY_MS, HOUR_MS } from '@kapsel/domain/common';
import { flagCaseSchema } from '@kapsel/domain/flags';
import { inspectorateSchema } from '@kapsel/domain/inspectorates';
import {
  machineCooldownSchema,
  machineReportSchema,
  machineSchema,
} from '@kapsel/domain/machines';
import { messageSchema } from '@kapsel/domain/messages';
import { inboxNotificationSchema } from '@kapsel/domain/notifications';
import {
  packageAccessSchema,
  packageDetailsSchema,
  packageListingSchema,
  reservationSchema,
} from '@kapsel/domain/packages';
import {
  productRemovalSchema,
  storedProductSchema,
} from '@kapsel/domain/products';
import { returnLogSchema } from '@kapsel/domain/returns';
import { profileSchema } from '@kapsel/domain/users';
import { runFinalPasses } from '../../functions/src/account/runFinalPasses';
import { runNotificationRetry } from '../../functions/src/notifications/outbox';
import { runMailFallback } from '../../functions/src/notifications/runMailFallback';
import { runSweep } from '../../functions/src/sweep/runSweep';
import { dumpDatabase, restoreDatabase } from '../faults/support/database';
import { setUpFixture } from '../faults/support/setUpFixture';
import { getOutcome } from '../functions/packages/getOutcome';
import { spyOnErrorLog } from '../support/functions/spyOnErrorLog';
import { listFieldTypes } from './listFieldTypes';
import { storeSampleData } from './storeSampleData';

function readJsonLines(fileName) {
  const text = readFileSync(path.join(__dirname, 'v1', fileName), 'utf8');
  return text
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
}

const fixture = setUpFixture();
const { server } = fixture;
const v1Documents = readJsonLines('documents.jsonl').map(document => ({
  name: `projects/${server.projectId}/databases/(default)/documents/${document.path}`,
  fields: document.fields,
}));

beforeEach(fixture.restoreFixture);

test('the server still writes every field of version 1, with its type', async () => {
  await storeSampleData(fixture);

  const fieldTypes = listFieldTypes(await dumpDatabase(server));

  expect(
    listFieldTypes(v1Documents).filter(type => !fieldTypes.includes(type)),
  ).toEqual([]);
});

describe('a database of version 1', () => {
  beforeEach(() => restoreDatabase(server, v1Documents));

  test.each([
    ['users', profileSchema],
    ['users/giver/notifications', inboxNotificationSchema],
    ['users/giver/blocks', blockSchema],
    ['users/collector/reservations', reservationSchema],
    ['users/collector/machineCooldowns', machineCooldownSchema],
    ['packages', packageListingSchema],
    ['packages/open/private', packageDetailsSchema],
    ['packages/reserved/private', packageDetailsSchema],
    ['packages/sample/private', packageAccessSchema],
    ['messages', messageSchema],
    ['alertSubscriptions', alertSubscriptionSchema],
    ['machines', machineSchema],
    ['machineReports', machineReportSchema],
    ['returnLogs', returnLogSchema],
    ['depositProducts', storedProductSchema],
    ['depositProductRemovals', productRemovalSchema],
    ['inspectorates', inspectorateSchema],
    ['flagCases', flagCaseSchema],
  ])('has %s that the schema accepts', async (collectionPath, schema) => {
    const { docs } = await server.firestore.collection(collectionPath).get();

    const { error } = schema
      .array()
      .min(1)
      .safeParse(docs.map(snapshot => snapshot.data()));

    expect(error).toBeUndefined();
  });

  test.each(readJsonLines('calls.jsonl'))(
    'serves the call $name of version 1',
    async ({ name, callerId, request }) => {
      expect(
        await getOutcome(fixture.callByName(name, callerId, request)),
      ).toBe('ok');
    },
  );

  test.each([
    ['notification retry', runNotificationRetry, HOUR_MS],
    ['mail fallback', runMailFallback, HOUR_MS],
    ['final deletion pass', runFinalPasses, HOUR_MS],
    ['sweep', runSweep, 40 * DAY_MS],
  ])(
    'is processed by the %s without an error',
    async (_job, runJob, delayMs) => {
      const errorLog = spyOnErrorLog();
      const documents = await dumpDatabase(server);
      server.clock.advance(delayMs);

      await runJob(server.getContext());

      expect(errorLog).not.toHaveBeenCalled();
      expect(await dumpDatabase(server)).not.toEqual(documents);
    },
  );
});
