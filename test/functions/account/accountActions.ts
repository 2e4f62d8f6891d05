import { SIGN_IN_CODE_RESEND_DELAY_MS } from '@kapsel/domain/auth';
import type { Profile } from '@kapsel/domain/users';
import {
  deleteAccountCallable,
  FINAL_PASS_DELAY_MS,
} from '../../../functions/src/account/deleteAccount';
import { eraseAccount } from '../../../functions/src/account/eraseAccount';
import { runFinalPasses } from '../../../functions/src/account/runFinalPasses';
import { requestSignInCodeCallable } from '../../../functions/src/auth/requestSignInCode';
import type { TestServer } from '../../support/functions/setUpServer';

/** The stages of a deletion, which the deployed trigger and schedule run. */
export function createAccountActions(server: TestServer) {
  const actions = {
    async requestProof({ email }: Profile) {
      server.clock.advance(SIGN_IN_CODE_RESEND_DELAY_MS);
      const { challengeId } = await server.call(
        requestSignInCodeCallable,
        null,
        { email, language: 'en' },
      );
      const [code] = server.mailer
        .getMails(email)
        .at(-1)
        .text.match(/\b\d{6}\b/);
      return { challengeId, code };
    },
    async requestDeletion(user: Profile) {
      await server.call(
        deleteAccountCallable,
        user,
        await actions.requestProof(user),
      );
    },
    runFirstPass: (user: Profile) => eraseAccount(server.getContext(), user.id),
    runFinalPass() {
      server.clock.advance(FINAL_PASS_DELAY_MS);
      return runFinalPasses(server.getContext());
    },
    async deleteCompletely(user: Profile) {
      await actions.requestDeletion(user);
      await actions.runFirstPass(user);
      await actions.runFinalPass();
    },
  };
  return actions;
}
