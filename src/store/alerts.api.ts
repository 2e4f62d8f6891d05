import {
  deleteAlertSubscriptionContract,
  saveAlertSubscriptionContract,
} from '@kapsel/domain/alerts';
import { api, defineCallableEndpoint } from './api';

const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    saveAlertSubscription: build.mutation(
      defineCallableEndpoint(saveAlertSubscriptionContract),
    ),
    deleteAlertSubscription: build.mutation(
      defineCallableEndpoint(deleteAlertSubscriptionContract),
    ),
  }),
});

export const {
  useDeleteAlertSubscriptionMutation,
  useSaveAlertSubscriptionMutation,
} = alertsApi;
