export const post = {
  title: 'Wystaw paczkę',
  editTitle: 'Edytuj paczkę',
  submit: 'Wystaw',
  posted: 'Twoja paczka jest już na mapie',
  saved: 'Zmiany zapisane',
  invalidForm: 'Sprawdź zaznaczone pola.',
  offline: 'Wyślesz formularz, gdy połączenie wróci.',
  locationRequired: 'Wskaż, gdzie jest paczka.',
  depositHint: 'Opakowania muszą być puste, niezgniecione i mieć znak KAUCJA.',
  privacyHint: 'Adres, notatkę i zdjęcie zobaczy tylko osoba z rezerwacją.',
  counts: {
    title: 'Co oddajesz?',
    scan: 'Policz skanerem',
  },
  note: {
    label: 'Gdzie je zostawiasz?',
    placeholder: 'np. dwie torby przy furtce',
    tooShort: 'Napisz, gdzie szukać paczki (co najmniej {{minLength}} znaków).',
  },
  bags: { title: 'Ile toreb?', label: 'Torby' },
  availability: {
    title: 'Jak długo ma czekać?',
    hours: 'Przez {{hourCount}} h',
    days: 'Przez {{dayCount}} dni',
    custom: 'Wybierz dzień i godzinę',
    customHint: 'Najwyżej 7 dni od teraz',
  },
  terms: {
    title: 'Sposób odbioru',
    left_outside: {
      shortLabel: 'Na zewnątrz',
      description: 'Odbiór bez spotkania z Tobą.',
    },
    in_person: {
      shortLabel: 'Osobiście',
      description: 'Umówicie się w wiadomościach.',
    },
    hours: 'Tylko w wybranych godzinach',
    from: 'Od',
    to: 'Do',
    sameHours: 'Początek i koniec godzin odbioru muszą się różnić.',
  },
  photo: {
    title: 'Zdjęcie',
    take: 'Zrób zdjęcie',
    choose: 'Wybierz z galerii',
    attached: 'Zdjęcie dodane',
    remove: 'Usuń zdjęcie',
    cameraDenied:
      'Zezwól na dostęp do aparatu w Ustawieniach albo wybierz zdjęcie z galerii.',
    failed: 'Nie udało się dodać zdjęcia. Spróbuj ponownie lub wybierz inne.',
  },
};
