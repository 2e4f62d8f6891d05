export const inspectorates = {
  header: 'Inspektoraty',
  intro:
    'Skargi dotyczące zwrotu kaucji przyjmuje wojewódzki inspektorat ochrony środowiska (WIOŚ).',
  ownRegion: 'Twój region',
  writeHint: 'Otwiera nową wiadomość e-mail',
  unverified: 'Adres niepotwierdzony. Sprawdź go na stronie urzędu.',
  emptyTitle: 'Brak danych kontaktowych',
  emptyMessage:
    'Nie mamy jeszcze adresu inspektoratu. Poszukaj WIOŚ na stronie gov.pl.',
  noMailApp: {
    title: 'Brak aplikacji pocztowej',
    message: 'Skopiuj adres i napisz z poczty w przeglądarce.',
    copyAddress: 'Kopiuj adres',
    copyMessage: 'Kopiuj treść',
    copied: 'Skopiowano',
  },
  complaint: {
    header: 'Odmowa przyjęcia',
    intro:
      'Przygotowaliśmy zgłoszenie. W aplikacji pocztowej dopisz swoje imię, nazwisko i adres, a potem wyślij wiadomość.',
    when: 'Kiedy',
    description: 'Co się stało? (opcjonalnie)',
    descriptionPlaceholder: 'Jakie opakowania i jaki powód odmowy',
    preview: 'Treść wiadomości',
    open: 'Otwórz w poczcie',
    noRecipientTitle: 'Wybierz inspektorat',
    noRecipientMessage:
      'Nie wiemy, któremu podlega ten sklep. Napisz do inspektoratu w jego województwie.',
    showAll: 'Pokaż inspektoraty',
  },
};
