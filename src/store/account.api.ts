import { exportAccountContract } from '@kapsel/domain/account';
import { api, defineCallableEndpoint } from './api';

const accountApi = api.injectEndpoints({
  endpoints: build => ({
    exportAccount: build.mutation(
      defineCallableEndpoint(exportAccountContract),
    ),
  }),
});

export const { useExportAccountMutation } = accountApi;
