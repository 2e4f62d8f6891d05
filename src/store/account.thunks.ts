import { deleteAccountContract } from '@kapsel/domain/account';
import type { SignInProof } from '@kapsel/domain/auth';
import type { Failure } from '@kapsel/domain/common';
import { callFunction } from '../services/callable.service';
import { toFailure } from '../services/failure.service';
import { signOut } from './session.thunks';
import type { AppThunk } from './store.types';

/**
 * Resolves to null on success. It is no API endpoint, because the profile
 * listener can sign out before the reply arrives, and that resets the API state.
 */
export function deleteAccount(
  proof: SignInProof,
): AppThunk<Promise<Failure | null>> {
  return async (dispatch, _getState, { backend }) => {
    try {
      await callFunction(backend, deleteAccountContract, proof);
      await dispatch(signOut());
      return null;
    } catch (error) {
      return toFailure(error);
    }
  };
}
