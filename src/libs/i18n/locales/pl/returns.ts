export const returns = {
  log: {
    header: 'Zapisz zwrot',
    packages: 'Które paczki oddajesz?',
    counts: 'Ile opakowań przyjęto?',
    countsHint: 'Dolicz własne opakowania i odejmij te, których nie przyjęto.',
    submit: 'Zapisz zwrot',
  },
  saved: {
    header: 'Zwrot zapisany',
    message: 'Kaucja jest Twoja, a opakowania wracają do obiegu.',
    reportPrompt: 'Punkt działa? Daj znać innym',
  },
  history: {
    header: 'Historia zwrotów',
    total: 'Odzyskana kaucja łącznie',
    weight: 'ok. {{weight}}',
    otherPoint: 'Punkt zwrotu',
    emptyTitle: 'Nie masz jeszcze zwrotów',
    emptyMessage: 'Zapisuj, co oddajesz, i patrz, jak rośnie odzyskana kaucja.',
    findMachine: 'Znajdź punkt zwrotu',
  },
};
