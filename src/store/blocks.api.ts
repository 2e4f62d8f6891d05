import { blockUserContract, unblockUserContract } from '@kapsel/domain/blocks';
import { api, defineCallableEndpoint } from './api';

const blocksApi = api.injectEndpoints({
  endpoints: build => ({
    blockUser: build.mutation(defineCallableEndpoint(blockUserContract)),
    unblockUser: build.mutation(defineCallableEndpoint(unblockUserContract)),
  }),
});

export const { useBlockUserMutation, useUnblockUserMutation } = blocksApi;
