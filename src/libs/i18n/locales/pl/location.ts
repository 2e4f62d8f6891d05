export const location = {
  field: {
    locating: 'Ustalamy Twoją lokalizację…',
    chooseTitle: 'Wskaż miejsce',
    choose: 'Wybierz',
    chooseLabel: 'Wybierz miejsce na mapie',
    changeLabel: 'Zmień miejsce: {{address}}',
    noPermission:
      'Nie mamy dostępu do lokalizacji. Wybierz miejsce na mapie lub wyszukaj adres.',
    noFix:
      'Nie udało się ustalić lokalizacji. Wybierz miejsce na mapie lub wyszukaj adres.',
    outsidePoland:
      'Jesteś poza Polską. Wybierz miejsce na mapie lub wyszukaj adres.',
    imprecise:
      'Lokalizacja jest przybliżona (do {{distance}}). Sprawdź pinezkę.',
    noAddress:
      'Nie udało się ustalić adresu. Możesz go wpisać po wybraniu „Zmień”.',
  },
  picker: {
    title: 'Wskaż miejsce',
    search: 'Szukaj miejsca',
    myLocation: 'Pokaż moją lokalizację',
    address: 'Adres',
    addressLoading: 'Szukamy adresu…',
    addressPlaceholder: 'Ulica i numer',
    hint: 'Przesuń mapę pod pinezką. Adres możesz poprawić.',
    readOnlyHint: 'Przesuń mapę pod pinezką.',
    noPinHint: 'Wyszukaj adres albo przesuń mapę pod pinezką.',
    offlineHint: 'Brak internetu. Wpisz adres albo zostaw współrzędne.',
    errorHint: 'Nie udało się ustalić adresu. Wpisz go albo spróbuj ponownie.',
    outsidePoland: 'Kapsel działa tylko w Polsce. Przesuń mapę.',
    confirm: 'Potwierdź',
    noFix: 'Nie udało się ustalić lokalizacji. Wyszukaj adres.',
    blockedTitle: 'Włącz dostęp do lokalizacji',
    blockedMessage:
      'Zezwól na dostęp w Ustawieniach, a ustawimy pinezkę tam, gdzie jesteś. Możesz też wyszukać adres.',
  },
  search: {
    addressTitle: 'Szukaj adresu',
    addressLabel: 'Adres lub miejscowość',
    addressPlaceholder: 'np. Dobra 31, Warszawa',
    cityTitle: 'Wybierz miejscowość',
    cityLabel: 'Miejscowość',
    cityPlaceholder: 'Miasto lub wieś',
    largestCities: 'Największe miasta',
    offline: 'Możesz wybrać jedno z największych miast.',
    emptyTitle: 'Brak wyników',
    emptyAddressMessage:
      'Sprawdź pisownię albo wyszukaj samą miejscowość i wskaż miejsce na mapie.',
    emptyCityMessage:
      'Sprawdź pisownię albo wybierz większą miejscowość w pobliżu.',
    clear: 'Wyczyść wyszukiwanie',
    resultCount_one: '{{count}} wynik',
    resultCount_few: '{{count}} wyniki',
    resultCount_many: '{{count}} wyników',
    resultCount_other: '{{count}} wyniku',
  },
};
