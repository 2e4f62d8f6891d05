import { SECOND_MS } from '@kapsel/domain/common';
import type { Mailer } from './serverContext';

// Shorter than the app's call timeout, so that the user gets a typed failure.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer(
  getSettings: () => { url: string; from: string },
): Mailer {
  return {
    async send(mail) {
      const { url, from } = getSettings();
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...mail, from });
    },
  };
}
