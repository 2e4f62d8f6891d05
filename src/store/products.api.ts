import { suggestProductContract } from '@kapsel/domain/products';
import { api, defineCallableEndpoint } from './api';

const productsApi = api.injectEndpoints({
  endpoints: build => ({
    suggestProduct: build.mutation(
      defineCallableEndpoint(suggestProductContract),
    ),
  }),
});

export const { useSuggestProductMutation } = productsApi;
