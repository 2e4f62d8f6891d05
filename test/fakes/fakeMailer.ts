import type { Mail } from '../../functions/src/runtime/serverContext';

export function createFakeMailer() {
  const mails: Mail[] = [];
  return {
    mails,
    send: jest.fn(async (mail: Mail) => {
      mails.push(mail);
    }),
    getMails: (address: string) => mails.filter(({ to }) => to === address),
  };
}
