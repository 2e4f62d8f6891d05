export const report = {
  header: 'Raport firmowy',
  modes: {
    month: 'Miesiąc',
    quarter: 'Kwartał',
    year: 'Rok',
    custom: 'Zakres',
  },
  previousPeriod: 'Poprzedni okres',
  nextPeriod: 'Następny okres',
  from: 'Od',
  to: 'Do',
  quarterTitle: '{{quarter}}. kwartał {{year}}',
  quarterShort: '{{quarter}} kw.\n{{year}}',
  estimatedValue: 'Szacowana wartość kaucji',
  estimatedWeight: 'szacowana masa',
  pickups_one: 'odbiór',
  pickups_few: 'odbiory',
  pickups_many: 'odbiorów',
  pickups_other: 'odbioru',
  barLabel: 'Od {{from}} do {{to}}: {{value}}',
  pendingPickups_one:
    'Jeszcze {{count}} odbiór doliczymy po zapisaniu zwrotu, najpóźniej po 72 godzinach.',
  pendingPickups_few:
    'Jeszcze {{count}} odbiory doliczymy po zapisaniu zwrotu, najpóźniej po 72 godzinach.',
  pendingPickups_many:
    'Jeszcze {{count}} odbiorów doliczymy po zapisaniu zwrotu, najpóźniej po 72 godzinach.',
  pendingPickups_other:
    'Jeszcze {{count}} odbioru doliczymy po zapisaniu zwrotu, najpóźniej po 72 godzinach.',
  method:
    'Zakończone paczki według daty odbioru w czasie polskim. Do masy przyjmujemy 30 g na butelkę plastikową, 15 g na puszkę i 350 g na butelkę szklaną.',
  emptyTitle: 'Brak zakończonych odbiorów',
  emptyMessage: 'Wybierz inny okres albo wystaw zebrane opakowania.',
  post: 'Wystaw paczkę',
  export: 'Eksportuj CSV',
  fileName: 'kapsel-raport-{{from}}-{{to}}.csv',
};
