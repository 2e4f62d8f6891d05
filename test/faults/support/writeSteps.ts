import { Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { TestServer } from '../../support/functions/setUpServer';

/**
 * Runs `action` and counts its write steps: commits, transactions and new Auth
 * users. After step `lastStep`, the process counts as crashed: that step takes
 * effect, but its result and every later step are an error.
 */
export async function runWithCrash(
  server: TestServer,
  action: () => Promise<unknown>,
  lastStep = Infinity,
): Promise<number> {
  let stepCount = 0;

  function interceptSteps(target, methodName: string) {
    const runStep = target[methodName];
    return jest.spyOn(target, methodName).mockImplementation(async function (
      this: unknown,
      ...args
    ) {
      if (stepCount >= lastStep) {
        throw new Error('The process has crashed.');
      }
      const step = ++stepCount;
      const result = await runStep.apply(this, args);
      if (step >= lastStep) {
        throw new Error(`The process crashed after write step ${step}.`);
      }
      return result;
    });
  }

  const spies = [
    // DocumentReference's set, update, create and delete each commit a batch.
    interceptSteps(WriteBatch.prototype, 'commit'),
    interceptSteps(Firestore.prototype, 'runTransaction'),
    interceptSteps(server.auth, 'createUser'),
  ];
  try {
    await action();
  } catch (error) {
    if (stepCount < lastStep) {
      throw error;
    }
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
  return stepCount;
}

export function countWriteSteps(
  server: TestServer,
  action: () => Promise<unknown>,
) {
  return runWithCrash(server, action);
}
