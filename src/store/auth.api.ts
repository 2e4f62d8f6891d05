import {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@kapsel/domain/auth';
import type { RequestOf } from '@kapsel/domain/common';
import { signInWithToken } from '../services/auth.service';
import { callFunction } from '../services/callable.service';
import { api, defineCallableEndpoint, defineEndpoint } from './api';

const authApi = api.injectEndpoints({
  endpoints: build => ({
    requestSignInCode: build.mutation(
      defineCallableEndpoint(requestSignInCodeContract),
    ),
    signInWithCode: build.mutation(
      defineEndpoint(
        async (
          backend,
          request: RequestOf<typeof verifySignInCodeContract>,
        ) => {
          const { customToken } = await callFunction(
            backend,
            verifySignInCodeContract,
            request,
          );
          await signInWithToken(backend, customToken);
          return null;
        },
      ),
    ),
  }),
});

export const { useRequestSignInCodeMutation, useSignInWithCodeMutation } =
  authApi;
