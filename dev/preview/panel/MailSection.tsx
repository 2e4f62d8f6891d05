import { format } from 'date-fns';
import { useEffect, useState } from 'react';
import { type CaughtMail, findSignInCode } from '../../shared/caughtMail';
import { Section } from './Section';

const POLL_INTERVAL_MS = 1500;
const SHOWN_MAIL_COUNT = 8;

function useCaughtMail(): CaughtMail[] | null {
  const [mails, setMails] = useState<CaughtMail[] | null>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      fetch('/mail.json')
        .then(response => response.json())
        .then(setMails, () => setMails(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return mails;
}

export function MailSection() {
  const mails = useCaughtMail();
  return (
    <Section icon="mail-outline" title="Caught mail">
      {!mails && (
        <p>The mail catcher does not answer. Is npm run dev running?</p>
      )}
      {mails?.length === 0 && (
        <p>Sign in with any address, and its code appears here.</p>
      )}
      {mails?.slice(0, SHOWN_MAIL_COUNT).map(mail => (
        <details key={mail.id} className="entry">
          <summary>
            <span>
              <strong>{mail.subject}</strong>
              <small>
                {format(mail.receivedAt, 'HH:mm')} ·{' '}
                {mail.recipients.join(', ')}
              </small>
            </span>
            <code>{findSignInCode(mail)}</code>
          </summary>
          <pre>{mail.text}</pre>
        </details>
      ))}
    </Section>
  );
}
