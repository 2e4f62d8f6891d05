import { DomainError } from '@kapsel/domain/common';
import { moderateContract } from '@kapsel/domain/moderation';
import { consumeDailyQuota } from '../runtime/consumeQuota';
import { type Callable, defineCallable } from '../runtime/defineCallable';
import { parseRequest } from '../runtime/parseRequest';
import {
  getAccountCallable,
  listAccountsCallable,
} from './accounts/accountQueries';
import {
  reinstateAccountCallable,
  suspendAccountCallable,
} from './accounts/suspension';
import { listActionsCallable } from './actionLog';
import { saveInspectorateCallable } from './editors/inspectorateEditor';
import {
  findMachinesCallable,
  removeMachineCallable,
  saveMachineCallable,
} from './editors/machineEditor';
import {
  deleteProductCallable,
  saveProductCallable,
  searchProductsCallable,
} from './editors/registryEditor';
import { decideCaseCallable } from './queue/decideCase';
import { getCaseCallable } from './queue/getCase';
import {
  getQueueCountsCallable,
  listCasesCallable,
} from './queue/queueQueries';
import {
  approveSuggestionCallable,
  listSuggestionsCallable,
  rejectSuggestionCallable,
} from './queue/suggestions';

/** Shared by all operations, reads included. */
export const MODERATOR_DAILY_QUOTA = 5000;

export const MODERATOR_OPERATIONS: readonly Callable[] = [
  getQueueCountsCallable,
  listCasesCallable,
  getCaseCallable,
  decideCaseCallable,
  listSuggestionsCallable,
  approveSuggestionCallable,
  rejectSuggestionCallable,
  searchProductsCallable,
  saveProductCallable,
  deleteProductCallable,
  saveInspectorateCallable,
  findMachinesCallable,
  saveMachineCallable,
  removeMachineCallable,
  listAccountsCallable,
  getAccountCallable,
  suspendAccountCallable,
  reinstateAccountCallable,
  listActionsCallable,
];

/** Checks the role before it looks at `operation`, so no operation can omit the check. */
export const moderateCallable = defineCallable(
  moderateContract,
  { access: 'moderator' },
  async ({ operation, input }, context) => {
    const callable = MODERATOR_OPERATIONS.find(
      ({ contract }) => contract.name === operation,
    );
    if (!callable) {
      throw new DomainError('invalid_input', `Unknown operation ${operation}.`);
    }
    const { caller, ipAddress } = context;
    // An invalid request must not use up the quota.
    parseRequest(callable.contract, input);
    await consumeDailyQuota(context, caller.id, {
      key: moderateContract.name,
      limit: MODERATOR_DAILY_QUOTA,
    });
    return callable.execute(
      { data: input, userId: caller.id, ipAddress },
      context,
    );
  },
);
