import type { CallableContract, RequestOf } from '@kapsel/domain/common';
import { createServerContext } from '../../functions/src/runtime/createServerContext';
import type { Callable } from '../../functions/src/runtime/defineCallable';
import { createInboxPushGateway } from '../../functions/src/notifications/inboxPushGateway';
import type { ServerContext } from '../../functions/src/runtime/serverContext';

/** The real server context, as it would have been at `time`. */
export function getContextAt(time: number): ServerContext {
  const context = createServerContext();
  return {
    ...context,
    now: time,
    pushGateway: createInboxPushGateway(context.firestore, time),
  };
}

/** Runs a callable's handler as `userId` at `time`, so demo data obeys every rule. */
export function callAt<Contract extends CallableContract>(
  time: number,
  userId: string,
  callable: Callable<Contract>,
  data: RequestOf<Contract>,
) {
  return callable.execute(
    { data, userId, ipAddress: 'seed' },
    getContextAt(time),
  );
}
