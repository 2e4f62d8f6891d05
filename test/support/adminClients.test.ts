import { GrpcStatus } from 'firebase-admin/firestore';
import { setUpServer } from './functions/setUpServer';

const server = setUpServer();

function buildUpdateThatFailsOnce(message: string) {
  const error = Object.assign(new Error(message), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
  return jest.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
}

test('a transaction that the emulator closed runs again', async () => {
  const update = buildUpdateThatFailsOnce(
    '3 INVALID_ARGUMENT: Transaction is invalid or closed.',
  );

  await expect(server.firestore.runTransaction(update)).resolves.toBe(
    'committed',
  );
});

test('another invalid argument fails the transaction', async () => {
  const update = buildUpdateThatFailsOnce('3 INVALID_ARGUMENT: Bad field.');

  await expect(server.firestore.runTransaction(update)).rejects.toThrow(
    'Bad field.',
  );
});
