import {
  requestSignInCodeContract,
  type SignInProof,
  verifySignInCodeContract,
} from '@kapsel/domain/auth';
import { signInWithToken } from '../services/auth.service';
import { callFunction } from '../services/callable.service';
import { api, defineCallableEndpoint, defineEndpoint } from './api';

const authApi = api.injectEndpoints({
  endpoints: build => ({
    requestSignInCode: build.mutation(
      defineCallableEndpoint(requestSignInCodeContract),
    ),
    signInWithCode: build.mutation(
      defineEndpoint(async (backend, proof: SignInProof) => {
        const { customToken } = await callFunction(
          backend,
          verifySignInCodeContract,
          proof,
        );
        await signInWithToken(backend, customToken);
        return null;
      }),
    ),
  }),
});

export const { useRequestSignInCodeMutation, useSignInWithCodeMutation } =
  authApi;
