import { logReturnContract } from '@kapsel/domain/returns';
import { api, defineCallableEndpoint } from './api';

const returnsApi = api.injectEndpoints({
  endpoints: build => ({
    logReturn: build.mutation(defineCallableEndpoint(logReturnContract)),
  }),
});

export const { useLogReturnMutation } = returnsApi;
