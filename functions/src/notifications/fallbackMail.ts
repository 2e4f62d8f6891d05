import type { Language } from '@kapsel/domain/common';
import {
  getNotificationText,
  type PushPayload,
} from '@kapsel/domain/notifications';
import type { Profile } from '@kapsel/domain/users';
import type { Mail } from '../runtime/serverContext';

const FOOTERS: Record<Language, string[]> = {
  pl: [
    'Szczegóły znajdziesz w aplikacji Kapsel.',
    'Piszemy, bo w aplikacji czeka nieprzeczytane powiadomienie. Te e-maile wyłączysz w ustawieniach powiadomień lub alertów z okolicy.',
  ],
  en: [
    'Open the Kapsel app for the details.',
    'You get this e-mail because a notification in the app is unread. You can turn these e-mails off in the settings for notifications or nearby alerts.',
  ],
};

export function createFallbackMail(
  { email, language }: Profile,
  notifications: readonly PushPayload[],
): Mail {
  const texts = notifications.map(notification => {
    const value = notification.estValue.toLocaleString(language, {
      style: 'currency',
      currency: 'PLN',
    });
    return getNotificationText(notification, language, value);
  });
  const titles = new Set(texts.map(({ title }) => title));
  return {
    to: email,
    subject: `Kapsel: ${[...titles].join(' · ')}`,
    text: [
      ...texts.map(({ title, body }) => `${title}\n${body}`),
      ...FOOTERS[language],
    ].join('\n\n'),
  };
}
