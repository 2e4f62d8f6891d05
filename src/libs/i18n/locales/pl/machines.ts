export const machines = {
  status: {
    working: 'Działa',
    full: 'Pełny',
    out_of_order: 'Awaria',
    unknown: 'Stan nieznany',
    unverified: 'Niepotwierdzony',
  },
  lastKnown: 'Ostatnio: {{status}}',
  kind: { rvm: 'automat', manual: 'zwrot przy kasie' },
  report: {
    title: 'Jak jest teraz?',
    buttonLabel: 'Zgłoś: {{status}}',
    accepted: 'Dziękujemy! Zgłoszenie jest już widoczne.',
    outvoted:
      'Zapisaliśmy zgłoszenie. Zostaje stan „{{status}}”, bo w ciągu ostatnich 30 minut zgłosiło go więcej osób.',
    cooldown: 'Ten punkt możesz zgłosić ponownie za {{duration}}.',
  },
};
