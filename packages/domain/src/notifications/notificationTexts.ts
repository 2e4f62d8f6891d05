import type { Language } from '../common';
import type { NotificationKind, PushPayload } from './notification';

export interface NotificationText {
  title: string;
  body: string;
}

interface Template {
  title: string;
  /** `{value}` is the package's value. A pair has one body for each role. */
  body: string | Record<PushPayload['recipientRole'], string>;
}

const PL: Record<NotificationKind, Template> = {
  package_reserved: {
    title: 'Paczka zarezerwowana',
    body: 'Ktoś zarezerwował na 3 godziny Twoją paczkę za {value}.',
  },
  reservation_cancelled: {
    title: 'Rezerwacja anulowana',
    body: 'Osoba odbierająca zrezygnowała z Twojej paczki za {value}.',
  },
  package_cancelled: {
    title: 'Paczka wycofana',
    body: 'Zarezerwowanej paczki za {value} nie można już odebrać.',
  },
  reservation_timed_out: {
    title: 'Rezerwacja wygasła',
    body: {
      giver: 'Nikt nie odebrał na czas Twojej paczki za {value}.',
      collector: 'Minął czas na odbiór paczki za {value}.',
    },
  },
  package_picked_up: {
    title: 'Paczka odebrana',
    body: {
      giver: 'Twoja paczka za {value} jest już odebrana. Dziękujemy!',
      collector: 'Przekazanie paczki za {value} jest potwierdzone.',
    },
  },
  package_expired: {
    title: 'Ogłoszenie wygasło',
    body: 'Minął termin paczki za {value}. Możesz wystawić ją ponownie.',
  },
  package_hidden: {
    title: 'Ogłoszenie ukryte',
    body: 'Po zgłoszeniach Twoja paczka za {value} nie jest widoczna na mapie.',
  },
  package_missing: {
    title: 'Czy paczka jest na miejscu?',
    body: 'Nie udało się znaleźć Twojej paczki za {value}. Potwierdź ją lub anuluj.',
  },
  message_received: {
    title: 'Nowa wiadomość',
    body: {
      giver: 'Pisze osoba, która odbiera Twoją paczkę za {value}.',
      collector: 'Pisze osoba, która oddaje paczkę za {value}.',
    },
  },
  nearby_package: {
    title: 'Nowa paczka w okolicy',
    body: 'Opakowania warte {value} czekają na odbiór.',
  },
};

const EN: Record<NotificationKind, Template> = {
  package_reserved: {
    title: 'Package reserved',
    body: 'Someone reserved your {value} package for 3 hours.',
  },
  reservation_cancelled: {
    title: 'Reservation cancelled',
    body: "The collector won't come for your {value} package.",
  },
  package_cancelled: {
    title: 'Package withdrawn',
    body: 'The {value} package you reserved can no longer be picked up.',
  },
  reservation_timed_out: {
    title: 'Reservation ran out',
    body: {
      giver: "Your {value} package wasn't picked up in time.",
      collector: 'The time to pick up the {value} package has passed.',
    },
  },
  package_picked_up: {
    title: 'Package picked up',
    body: {
      giver: 'Your {value} package has been picked up. Thank you!',
      collector: 'The giver confirmed handing over the {value} package.',
    },
  },
  package_expired: {
    title: 'Listing expired',
    body: 'Time is up for your {value} package. You can post it again.',
  },
  package_hidden: {
    title: 'Listing hidden',
    body: 'Your {value} package was flagged and is not shown on the map.',
  },
  package_missing: {
    title: 'Is your package still there?',
    body: "The collector couldn't find your {value} package. Confirm or cancel it.",
  },
  message_received: {
    title: 'New message',
    body: {
      giver: 'From the collector of your {value} package.',
      collector: 'From the giver of the {value} package.',
    },
  },
  nearby_package: {
    title: 'New package nearby',
    body: 'Containers worth {value} are waiting for pickup.',
  },
};

const TEMPLATES = { pl: PL, en: EN };

/** The wording that the inbox, the system notification and the mail share. */
export function getNotificationText(
  { kind, recipientRole }: PushPayload,
  language: Language,
  formattedValue: string,
): NotificationText {
  const { title, body } = TEMPLATES[language][kind];
  const template = typeof body === 'string' ? body : body[recipientRole];
  return { title, body: template.replace('{value}', formattedValue) };
}
