export const flags = {
  title: {
    package: 'Zgłoś paczkę',
    pickup: 'Zakwestionuj odbiór',
    machine_report: 'Zgłoś błędny wpis',
  },
  intro: {
    package:
      'Sprawdzi to moderator. Osoba oddająca nie dowie się, od kogo jest zgłoszenie.',
    pickup:
      'Moderator przyjrzy się kontu osoby odbierającej. Zakwestionowany odbiór nie trafia do raportów firmowych.',
    machine_report:
      'Jeśli stan po prostu zmienił się od tamtej pory, zgłoś aktualny.',
  },
  reason: 'Powód',
  reasons: {
    fake: 'Fałszywy lub mylący opis',
    no_deposit: 'Opakowania bez kaucji',
    payment_request: 'Żądanie zapłaty',
    offensive: 'Treść obraźliwa lub groźna',
    missing: 'Brak paczki na miejscu',
    still_present: 'Paczka nadal tu jest',
    not_handed_over: 'Nikt po nią nie przyszedł',
    wrong_status: 'Nieprawdziwy stan',
    spam: 'Spam lub powtarzane wpisy',
    other: 'Inny powód',
  },
  comment: 'Co się stało?',
  optionalComment: 'Szczegóły (opcjonalnie)',
  submit: 'Wyślij do moderacji',
  outcome: {
    created: 'Dziękujemy. Sprawdzi to moderator.',
    already_flagged: 'Mamy już Twoje zgłoszenie. Dziękujemy.',
  },
  flagReport: 'Zgłoś błędny wpis: {{status}}, {{time}}',
};
