import { sendMessageContract } from '@kapsel/domain/messages';
import { api, defineCallableEndpoint } from './api';

const messagesApi = api.injectEndpoints({
  endpoints: build => ({
    sendMessage: build.mutation(defineCallableEndpoint(sendMessageContract)),
  }),
});

export const { useSendMessageMutation } = messagesApi;
