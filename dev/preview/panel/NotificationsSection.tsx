import { format } from 'date-fns';
import { Section } from './Section';
import type { Phone } from './usePhone';

export function NotificationsSection({ phone }: { phone: Phone }) {
  const notifications = phone.state?.notifications ?? [];
  return (
    <Section icon="notifications-outline" title="Notifications">
      {notifications.length === 0 && (
        <p>
          Notifications that the phone shows appear here. Click one to tap it.
        </p>
      )}
      {notifications.map(({ id, title, body, url, fireAt }) => (
        <button
          key={id}
          className="entry"
          onClick={() => phone.controller?.tapNotification(url)}
        >
          <strong>{title}</strong>
          <small>{body}</small>
          {fireAt !== null && (
            <small>Scheduled for {format(fireAt, 'EEE HH:mm')}</small>
          )}
        </button>
      ))}
    </Section>
  );
}
