export interface MailDraft {
  subject: string;
  body: string;
}

interface Refusal {
  shopName: string;
  shopAddress: string;
  /** The date and time of the refusal, already written in Polish. */
  occurredAt: string;
  /** The user's own account of it; may be empty. */
  description: string;
}

/** The office works in Polish, so the complaint is Polish in every app language. */
export function createComplaintMail(refusal: Refusal): MailDraft {
  const paragraphs = [
    'Szanowni Państwo,',
    'zgłaszam odmowę przyjęcia opakowań objętych systemem kaucyjnym i zwrotu kaucji.',
    [
      `Sklep: ${refusal.shopName}`,
      `Adres: ${refusal.shopAddress}`,
      `Data i godzina: ${refusal.occurredAt}`,
    ].join('\n'),
    refusal.description.trim(),
    'Proszę o sprawdzenie, czy sklep wypełnia obowiązki związane z systemem kaucyjnym, oraz o informację o sposobie załatwienia sprawy.',
    'Z poważaniem\n[imię i nazwisko]\n[adres do korespondencji]',
  ];
  return {
    subject: `Odmowa przyjęcia opakowań kaucyjnych: ${refusal.shopName}`,
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
