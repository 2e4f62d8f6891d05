export const scanner = {
  header: 'Skaner',
  intro: {
    title: 'Czy jest kaucja?',
    message: 'Skieruj aparat na kod kreskowy butelki lub puszki.',
    offline: 'Sprawdzamy w rejestrze zapisanym w telefonie.',
  },
  torch: 'Latarka',
  camera: {
    notAsked: {
      title: 'Zeskanuj i sprawdź kaucję',
      message:
        'Kapsel potrzebuje aparatu, aby odczytać kod kreskowy. Nie robi zdjęć i niczego nie nagrywa.',
      action: 'Włącz aparat',
    },
    denied: {
      title: 'Brak dostępu do aparatu',
      message:
        'Kapsel potrzebuje aparatu, aby odczytać kod kreskowy. Zezwól na dostęp albo wpisz kod poniżej.',
      action: 'Zezwól na dostęp',
    },
    blocked: {
      title: 'Dostęp do aparatu jest wyłączony',
      message:
        'Kapsel potrzebuje aparatu, aby odczytać kod kreskowy. Włącz dostęp w Ustawieniach albo wpisz kod poniżej.',
      action: 'Otwórz Ustawienia',
    },
    missing: {
      title: 'Aparat niedostępny',
      message:
        'Ten telefon nie ma aparatu, z którego Kapsel może skorzystać. Wpisz kod poniżej.',
    },
    failed: {
      title: 'Aparat niedostępny',
      message:
        'Nie udało się uruchomić aparatu. Może używa go inna aplikacja. Kod możesz wpisać poniżej.',
      action: 'Spróbuj ponownie',
    },
  },
  manual: {
    open: 'Wpisz kod',
    label: 'Numer kodu kreskowego',
    placeholder: 'Od 8 do 14 cyfr',
    submit: 'Sprawdź',
  },
  materials: {
    plastic: 'Butelka plastikowa',
    can: 'Puszka',
    glass_reusable: 'Szkło zwrotne',
    glass_single_use: 'Szkło jednorazowe',
    other: 'Inne opakowanie',
  },
  result: {
    checking: 'Sprawdzamy kod',
    inSystem: 'W systemie kaucyjnym – {{amount}}',
    outsideSystem: 'Poza systemem kaucyjnym',
    outsideHint:
      'Automat nie przyjmie tego opakowania. Wrzuć je do właściwego pojemnika.',
    community: 'Od społeczności',
    communityHint:
      'Ten wpis czeka na weryfikację. Poszukaj znaku KAUCJA na etykiecie.',
    unknown: 'Nie ma w naszym rejestrze',
    markHint:
      'Poszukaj tego znaku na etykiecie. Jeśli tam jest, odzyskasz kaucję.',
    unavailable: 'Nie możemy teraz sprawdzić',
    unavailableHint: 'Brak połączenia, a tego kodu nie ma w telefonie.',
    mistyped: 'Sprawdź kod',
    correct: 'Popraw kod',
    suggest: 'Zaproponuj wpis',
    scanNext: 'Skanuj dalej',
    checkAnother: 'Sprawdź inny',
    addToPackage: 'Do paczki',
  },
  recent: {
    title: 'Ostatnie skany',
    clear: 'Wyczyść',
    unidentified: 'Nie rozpoznano',
  },
  form: {
    barcode: 'Kod {{barcode}}',
    name: 'Nazwa produktu',
    namePlaceholder: 'np. woda niegazowana',
    material: 'Opakowanie',
    volume: 'Pojemność (ml)',
    volumePlaceholder: 'np. 500',
    hasMark: 'Ma znak KAUCJA',
    markHint: 'Szukaj go obok kodu kreskowego.',
    deposit: 'Kaucja: {{amount}}',
    noDeposit: 'Bez kaucji',
    excludedMaterial: 'System kaucyjny nie obejmuje takich opakowań.',
  },
  suggest: {
    header: 'Zaproponuj wpis',
    intro:
      'Do czasu weryfikacji pokażemy go jako wpis od społeczności, bez Twojej nazwy.',
    submit: 'Wyślij propozycję',
    sent: 'Dziękujemy! Wpis trafił do weryfikacji.',
  },
  counter: {
    open: 'Policz skanerem',
    header: 'Liczenie skanerem',
    hint: 'Skanuj jedno po drugim.',
    counted: 'Dodano: {{name}}',
    excluded: 'Bez kaucji, pominięto: {{name}}',
    question: 'Jeśli ma znak KAUCJA, wybierz rodzaj.',
    countAs: 'Policz jako: {{name}}',
    skip: 'Pomiń',
    undo: 'Cofnij',
    submit: 'Dodaj',
    discardTitle: 'Odrzucić liczenie?',
    discardMessage: 'Zeskanowane opakowania nie zostaną dodane.',
    keepScanning: 'Skanuj dalej',
  },
};
