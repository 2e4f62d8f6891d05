export interface CaughtMail {
  id: string;
  recipients: string[];
  subject: string;
  text: string;
  html: string | null;
  receivedAt: number;
}

export function findSignInCode(mail: CaughtMail): string | null {
  return mail.text.match(/\b\d{6}\b/)?.[0] ?? null;
}
