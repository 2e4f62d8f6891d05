import type { PushSender } from '@kapsel/domain/notifications';

type PushPayload = Parameters<PushSender['send']>[1];

export function createFakePushGateway() {
  const sends: { userId: string; payload: PushPayload }[] = [];
  return {
    sends,
    send: jest.fn(async (userId: string, payload: PushPayload) => {
      sends.push({ userId, payload });
    }),
    getPayloads: (userId: string) =>
      sends.filter(send => send.userId === userId).map(send => send.payload),
  } satisfies PushSender & Record<string, unknown>;
}
