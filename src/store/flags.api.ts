import { flagContentContract } from '@kapsel/domain/flags';
import { api, defineCallableEndpoint } from './api';

const flagsApi = api.injectEndpoints({
  endpoints: build => ({
    flagContent: build.mutation(defineCallableEndpoint(flagContentContract)),
  }),
});

export const { useFlagContentMutation } = flagsApi;
