import { HOUR_MS } from '@kapsel/domain/common';
import { SMTPServer } from 'smtp-server';
import {
  findFreePorts,
  LOOPBACK_HOST,
  startListening,
} from '../../../dev/environment/ports';
import { createInboxPushGateway } from '../../../functions/src/notifications/inboxPushGateway';
import {
  MAIL_RETRY_DELAY_MS,
  runMailFallback,
} from '../../../functions/src/notifications/runMailFallback';
import { createSmtpMailer } from '../../../functions/src/runtime/smtpMailer';
import { buildNotification } from '../../factories/buildNotification';
import { setUpServer } from '../../support/functions/setUpServer';
import { spyOnErrorLog } from '../../support/functions/spyOnErrorLog';

const server = setUpServer();

// The failures come from a real SMTP server, so that they have nodemailer's shape.
let answerMail;
let smtpPort;
const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, _session, done) =>
    stream.resume().on('end', () => answerMail(done)),
});

beforeAll(async () => {
  smtpPort = await startListening(smtpServer.server, 0);
});
afterAll(() => smtpServer.server.close());

beforeEach(async () => {
  spyOnErrorLog();
  const user = await server.createUser();
  await createInboxPushGateway(server.firestore, server.clock.now).send(
    user.id,
    buildNotification({ kind: 'message_received' }),
  );
});

function runFallbackThroughPort(port) {
  server.clock.advance(MAIL_RETRY_DELAY_MS);
  const mailer = createSmtpMailer(() => ({
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    from: 'kapsel@example.com',
  }));
  return runMailFallback({ ...server.getContext(), mailer });
}

function runRefusedFallback(responseCode) {
  answerMail = done =>
    done(Object.assign(new Error('Refused'), { responseCode }));
  return runFallbackThroughPort(smtpPort);
}

/** Runs the job with a working mailer and returns the count of all its mails. */
async function countMailsAfter(delayMs) {
  server.clock.advance(delayMs);
  await runMailFallback(server.getContext());
  return server.mailer.mails.length;
}

describe('a mail that SMTP refuses temporarily', () => {
  beforeEach(() => runRefusedFallback(451));

  test('waits for the retry delay', async () => {
    expect(await countMailsAfter(MAIL_RETRY_DELAY_MS - 1)).toBe(0);
  });

  test('is sent once', async () => {
    expect(await countMailsAfter(MAIL_RETRY_DELAY_MS)).toBe(1);
    expect(await countMailsAfter(MAIL_RETRY_DELAY_MS)).toBe(1);
  });

  test('is dropped after 3 hours', async () => {
    expect(await countMailsAfter(3 * HOUR_MS)).toBe(0);
  });
});

test('a mail is retried after a refused connection', async () => {
  const { closedPort } = await findFreePorts(['closedPort']);

  await runFallbackThroughPort(closedPort);

  expect(await countMailsAfter(MAIL_RETRY_DELAY_MS)).toBe(1);
});

test('a mail that SMTP refuses permanently is not retried', async () => {
  await runRefusedFallback(550);

  expect(await countMailsAfter(MAIL_RETRY_DELAY_MS)).toBe(0);
});

test('a mail whose connection closes after its data is not retried', async () => {
  const sockets = [];
  smtpServer.server.once('connection', socket => sockets.push(socket));
  answerMail = () => sockets[0].destroy();

  await runFallbackThroughPort(smtpPort);

  expect(await countMailsAfter(MAIL_RETRY_DELAY_MS)).toBe(0);
});
