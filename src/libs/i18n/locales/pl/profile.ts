export const profile = {
  title: 'Profil',
  accountType: { private: 'Konto prywatne', business: 'Firma' },
  stats: {
    given_one: 'oddana',
    given_few: 'oddane',
    given_many: 'oddanych',
    given_other: 'oddanych',
    collected_one: 'odebrana',
    collected_few: 'odebrane',
    collected_many: 'odebranych',
    collected_other: 'odebranych',
    returned: 'zwrócono',
    givenLabel: 'Oddane paczki: {{value}}',
    collectedLabel: 'Odebrane paczki: {{value}}',
    returnedLabel: 'Odzyskana kaucja: {{value}}',
  },
  links: {
    businessReport: 'Raport firmowy',
    notifications: 'Powiadomienia',
    unreadCount_one: '{{count}} nowe',
    unreadCount_few: '{{count}} nowe',
    unreadCount_many: '{{count}} nowych',
    unreadCount_other: '{{count}} nowych',
    nearbyAlerts: 'Alerty z okolicy',
    returnHistory: 'Historia zwrotów',
    inspectorates: 'Inspektoraty ochrony środowiska',
    moderation: 'Moderacja',
    howItWorks: 'Jak to działa',
  },
  suspended: {
    title: 'Twoje konto jest zawieszone',
    message:
      'Nie możesz niczego wystawiać, rezerwować ani zgłaszać. Nadal możesz pobrać swoje dane lub usunąć konto. Aby się odwołać, napisz na {{email}}.',
    action: 'Napisz do nas',
  },
  signOut: {
    action: 'Wyloguj się',
    title: 'Wylogować się?',
    message:
      'Twoje paczki i rezerwacje pozostaną aktywne, ale ten telefon przestanie o nich przypominać. Aby wrócić, zaloguj się nowym kodem.',
    confirm: 'Tak, wyloguj',
  },
  edit: {
    title: 'Edytuj profil',
    signedInAs: 'Logujesz się jako {{email}}.',
    saved: 'Profil zapisany',
  },
  settings: {
    title: 'Ustawienia',
    sections: { app: 'Aplikacja', account: 'Konto', about: 'O Kapslu' },
    language: 'Język',
    languages: { system: 'Jak w telefonie', pl: 'Polski', en: 'English' },
    theme: 'Motyw',
    themes: { system: 'Jak w telefonie', light: 'Jasny', dark: 'Ciemny' },
    city: 'Miasto',
    cityHint: 'Wybierz, gdzie otwierać mapę bez lokalizacji',
    notifications: 'Ustawienia powiadomień',
    blockedUsers: 'Zablokowane osoby',
    contact: 'Kontakt',
  },
  export: {
    action: 'Pobierz moje dane',
    hint: 'Plik JSON z tym, co o Tobie przechowujemy',
    fileName: 'kapsel-moje-dane.json',
    truncated:
      'Plik zawiera tylko część najdłuższych list. Po resztę napisz na {{email}}.',
  },
  deletion: {
    title: 'Usuń konto',
    heading: 'Tego nie da się cofnąć',
    subheading: 'Usuwasz konto {{email}}.',
    removedTitle: 'Co zniknie',
    removed: {
      profile: 'Twój profil, adres e-mail i dane firmy',
      packages: 'Adresy, notatki i zdjęcia Twoich paczek',
      activity: 'Wiadomości, powiadomienia, alerty i lista zablokowanych',
      history: 'Twoja historia zwrotów i raporty',
      reservations:
        'Otwarte paczki i rezerwacje. Anulujemy je i powiadomimy drugą stronę.',
    },
    keptTitle: 'Co zostanie, bez powiązania z Tobą',
    kept: {
      pickups:
        'Zawartość i przybliżona okolica dawnych paczek, aby raporty innych osób się zgadzały',
      contributions:
        'Dodane przez Ciebie punkty zwrotu, stany automatów, produkty i zgłoszenia',
    },
    sendCode: 'Wyślij kod potwierdzający',
    codeHeading: 'Potwierdź, że to Ty',
    confirm: 'Usuń konto na zawsze',
    keepAccount: 'Zachowaj konto',
    farewell: 'Usuwamy Twoje konto. Dziękujemy za każdą butelkę!',
  },
  howItWorks: {
    skip: 'Pomiń',
    finish: 'Wszystko jasne',
    progress: 'Krok {{number}} z\u00a0{{total}}',
    basics: {
      title: 'Kaucja się nie zmarnuje',
      subtitle:
        'Nie masz czasu iść do automatu? Ktoś z\u00a0okolicy chętnie pójdzie.',
      post: 'Wystaw paczkę: policz opakowania i\u00a0wskaż, gdzie czekają.',
      reserve:
        'Ktoś z\u00a0sąsiedztwa ją rezerwuje i\u00a0ma 3\u00a0godziny na odbiór.',
      return:
        'Oddaje opakowania w\u00a0punkcie zwrotu i\u00a0zatrzymuje kaucję.',
    },
    deposit: {
      title: 'Szukaj znaku KAUCJA',
      subtitle: 'Opakowania muszą być puste i\u00a0niezgniecione.',
      exclusions:
        'Napoje mleczne i\u00a0szkło jednorazowe nie mają kaucji. Niektóre browary prowadzą własny system zwrotu butelek.',
    },
    safety: {
      title: 'Przekazuj bezpiecznie',
      subtitle:
        'Kapsel jest bezpłatny. Nikt nie powinien prosić Cię o\u00a0pieniądze ani kody.',
      location:
        'Mapa pokazuje punkt oddalony o\u00a0najwyżej 150\u00a0m. Adres widzi tylko osoba, która zarezerwuje paczkę.',
      meeting:
        'Zostaw torby na zewnątrz lub spotkaj się przy wejściu. Nie wpuszczaj obcych i\u00a0nie podawaj kodu do domofonu.',
      flag: 'Coś Cię niepokoi? Anuluj, zgłoś paczkę lub zablokuj tę osobę.',
    },
  },
};
