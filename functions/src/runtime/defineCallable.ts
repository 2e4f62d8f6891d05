import { type CallableContract, type ResponseOf } from '@kapsel/domain/common';
import type { z } from 'zod';
import {
  type Access,
  authorizeCaller,
  type CallerByAccess,
} from './authorizeCaller';
import { consumeDailyQuota } from './consumeQuota';
import { parseRequest } from './parseRequest';
import type { ServerContext } from './serverContext';

export interface Call {
  data: unknown;
  userId: string | null;
  ipAddress: string;
}

export interface CallContext<
  Level extends Access = 'member',
> extends ServerContext {
  caller: CallerByAccess[Level];
  ipAddress: string;
}

export interface Callable<
  Contract extends CallableContract = CallableContract,
> {
  contract: Contract;
  execute(call: Call, context: ServerContext): Promise<ResponseOf<Contract>>;
}

interface CallableOptions<Level extends Access> {
  access: Level;
  /** Calls a user may make in a day. Every callable that creates documents has one. */
  dailyQuota?: number;
}

/** Wraps `handle` in request validation, authorisation and the daily quota. */
export function defineCallable<
  Contract extends CallableContract,
  Level extends Access,
>(
  contract: Contract,
  { access, dailyQuota }: CallableOptions<Level>,
  handle: (
    request: z.output<Contract['request']>,
    context: CallContext<Level>,
  ) => Promise<ResponseOf<Contract>>,
): Callable<Contract> {
  return {
    contract,
    async execute({ data, userId, ipAddress }, context) {
      const request = parseRequest(contract, data);
      const caller = await authorizeCaller(context.firestore, access, userId);
      if (caller && dailyQuota) {
        await consumeDailyQuota(context, caller.id, {
          key: contract.name,
          limit: dailyQuota,
        });
      }
      const response = await handle(request as z.output<Contract['request']>, {
        ...context,
        caller: caller as CallerByAccess[Level],
        ipAddress,
      });
      // Parsing strips every field that the contract does not declare.
      return contract.response.parse(response) as ResponseOf<Contract>;
    },
  };
}
