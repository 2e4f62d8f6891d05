import type {
  CallableContract,
  Failure,
  RequestOf,
  ResponseOf,
} from '@kapsel/domain/common';
import {
  type BaseQueryApi,
  createApi,
  fakeBaseQuery,
} from '@reduxjs/toolkit/query/react';
import type { Backend } from '../services/backend.service';
import { callFunction } from '../services/callable.service';
import { toFailure } from '../services/failure.service';
import type { NetworkState } from './network.slice';

/** Features add their endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** An endpoint that is refused offline and fails with a `Failure`. */
export function defineEndpoint<Request, Response>(
  run: (backend: Backend, request: Request) => Promise<Response>,
) {
  return {
    async queryFn(
      request: Request,
      { extra, getState }: BaseQueryApi,
    ): Promise<{ data: Response } | { error: Failure }> {
      const { network } = getState() as { network: NetworkState };
      if (!network.isOnline) {
        return { error: { code: 'offline' } };
      }
      try {
        const { backend } = extra as { backend: Backend };
        return { data: await run(backend, request) };
      } catch (error) {
        return { error: toFailure(error) };
      }
    },
  };
}

export function defineCallableEndpoint<Contract extends CallableContract>(
  contract: Contract,
) {
  return defineEndpoint<RequestOf<Contract>, ResponseOf<Contract>>(
    (backend, request) => callFunction(backend, contract, request),
  );
}
