import type { Language } from '@kapsel/domain/common';
import type { Mail } from '../runtime/serverContext';

export function createSignInMail(
  to: string,
  code: string,
  language: Language,
): Mail {
  if (language === 'pl') {
    return {
      to,
      subject: `${code} to Twój kod do aplikacji Kapsel`,
      text: [
        `Twój kod: ${code}`,
        'Wpisz go w aplikacji Kapsel. Jest ważny przez 10 minut. Nie podawaj go nikomu.',
        'Jeśli to nie Twoja prośba, zignoruj tę wiadomość.',
      ].join('\n\n'),
    };
  }
  return {
    to,
    subject: `${code} is your Kapsel code`,
    text: [
      `Your code: ${code}`,
      'Enter it in the Kapsel app. It is valid for 10 minutes. Do not share it with anyone.',
      'If you did not ask for it, ignore this message.',
    ].join('\n\n'),
  };
}
