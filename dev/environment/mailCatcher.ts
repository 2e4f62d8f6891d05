import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { SMTPServer } from 'smtp-server';
import type { CaughtMail } from '../shared/caughtMail';
import type { AddCleanup } from '../../scripts/shared/runCommand';
import { startListening } from './ports';

const MAX_MAIL_COUNT = 1000;

/**
 * Accepts mail by SMTP on loopback and delivers none of it. An HTTP GET on
 * `ports.mailApi` returns the mail as JSON, newest first.
 */
export async function startMailCatcher(
  ports: { smtp: number; mailApi: number },
  addCleanup: AddCleanup,
): Promise<void> {
  let mails: CaughtMail[] = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (auth, _session, done) => done(null, { user: auth.username }),
    onData(stream, session, done) {
      simpleParser(stream).then(parsed => {
        const mail = {
          id: randomUUID(),
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          subject: parsed.subject ?? '',
          text: parsed.text ?? '',
          html: parsed.html || null,
          receivedAt: Date.now(),
        };
        mails = [mail, ...mails].slice(0, MAX_MAIL_COUNT);
        done();
      }, done);
    },
  });
  smtpServer.on('error', error =>
    console.error(`Mail catcher: ${error.message}`),
  );
  await startListening(smtpServer.server, ports.smtp);
  addCleanup(() => smtpServer.server.close());

  const apiServer = http.createServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(mails));
  });
  await startListening(apiServer, ports.mailApi);
  addCleanup(() => apiServer.close());
}
