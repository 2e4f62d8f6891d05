import type {
  CallableContract,
  RequestOf,
  ResponseOf,
} from '@kapsel/domain/common';
import * as contracts from '@kapsel/domain/moderation';
import type { Cursor } from '@kapsel/domain/moderation';
import type { Backend } from '../services/backend.service';
import { callFunction } from '../services/callable.service';
import { api, defineEndpoint } from './api';

// One tag: any action can change the counts, the log and several lists.
const TAGS = ['Moderation'] as const;

function callOperation<Contract extends CallableContract>(
  backend: Backend,
  { name }: Contract,
  input: unknown,
) {
  return callFunction(backend, contracts.moderateContract, {
    operation: name,
    input,
  }) as Promise<ResponseOf<Contract>>;
}

function defineOperation<Contract extends CallableContract>(
  contract: Contract,
) {
  return defineEndpoint<RequestOf<Contract>, ResponseOf<Contract>>(
    (backend, input) => callOperation(backend, contract, input),
  );
}

function defineQuery<Contract extends CallableContract>(contract: Contract) {
  return { ...defineOperation(contract), providesTags: TAGS };
}

function defineMutation<Contract extends CallableContract>(contract: Contract) {
  return { ...defineOperation(contract), invalidatesTags: TAGS };
}

function definePagedQuery<Contract extends CallableContract>(
  contract: Contract,
) {
  return {
    ...defineEndpoint<
      {
        queryArg: Omit<RequestOf<Contract>, 'cursor'>;
        pageParam: Cursor | null;
      },
      ResponseOf<Contract>
    >((backend, { queryArg, pageParam }) =>
      callOperation(backend, contract, { ...queryArg, cursor: pageParam }),
    ),
    infiniteQueryOptions: {
      initialPageParam: null as Cursor | null,
      getNextPageParam: (page: ResponseOf<Contract>) =>
        (page as contracts.Page<unknown>).nextCursor,
    },
    providesTags: TAGS,
  };
}

const moderationApi = api
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: ({ query, infiniteQuery, mutation }) => ({
      getQueueCounts: query(defineQuery(contracts.getQueueCountsContract)),
      getCase: query(defineQuery(contracts.getCaseContract)),
      getAccount: query(defineQuery(contracts.getAccountContract)),
      findMachines: query(defineQuery(contracts.findMachinesContract)),
      listCases: infiniteQuery(definePagedQuery(contracts.listCasesContract)),
      listSuggestions: infiniteQuery(
        definePagedQuery(contracts.listSuggestionsContract),
      ),
      searchProducts: infiniteQuery(
        definePagedQuery(contracts.searchProductsContract),
      ),
      listAccounts: infiniteQuery(
        definePagedQuery(contracts.listAccountsContract),
      ),
      listActions: infiniteQuery(
        definePagedQuery(contracts.listActionsContract),
      ),
      decideCase: mutation(defineMutation(contracts.decideCaseContract)),
      approveSuggestion: mutation(
        defineMutation(contracts.approveSuggestionContract),
      ),
      rejectSuggestion: mutation(
        defineMutation(contracts.rejectSuggestionContract),
      ),
      saveProduct: mutation(defineMutation(contracts.saveProductContract)),
      deleteProduct: mutation(defineMutation(contracts.deleteProductContract)),
      saveInspectorate: mutation(
        defineMutation(contracts.saveInspectorateContract),
      ),
      saveMachine: mutation(defineMutation(contracts.saveMachineContract)),
      removeMachine: mutation(defineMutation(contracts.removeMachineContract)),
      suspendAccount: mutation(
        defineMutation(contracts.suspendAccountContract),
      ),
      reinstateAccount: mutation(
        defineMutation(contracts.reinstateAccountContract),
      ),
    }),
  });

/** Reloads every mounted moderation query, so that lists and counts agree. */
export function refreshModeration() {
  return moderationApi.util.invalidateTags([...TAGS]);
}

export const {
  useGetQueueCountsQuery,
  useGetCaseQuery,
  useGetAccountQuery,
  useFindMachinesQuery,
  useListCasesInfiniteQuery,
  useListSuggestionsInfiniteQuery,
  useSearchProductsInfiniteQuery,
  useListAccountsInfiniteQuery,
  useListActionsInfiniteQuery,
  useDecideCaseMutation,
  useApproveSuggestionMutation,
  useRejectSuggestionMutation,
  useSaveProductMutation,
  useDeleteProductMutation,
  useSaveInspectorateMutation,
  useSaveMachineMutation,
  useRemoveMachineMutation,
  useSuspendAccountMutation,
  useReinstateAccountMutation,
} = moderationApi;
