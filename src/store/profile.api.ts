import {
  createProfileContract,
  type ProfileSettings,
  updateProfileContract,
} from '@kapsel/domain/users';
import { updateProfileSettings } from '../services/profile.service';
import { api, defineCallableEndpoint, defineEndpoint } from './api';

interface SettingsUpdate {
  userId: string;
  settings: Partial<ProfileSettings>;
}

const profileApi = api.injectEndpoints({
  endpoints: build => ({
    createProfile: build.mutation(
      defineCallableEndpoint(createProfileContract),
    ),
    updateProfile: build.mutation(
      defineCallableEndpoint(updateProfileContract),
    ),
    updateProfileSettings: build.mutation(
      defineEndpoint(async (backend, { userId, settings }: SettingsUpdate) => {
        await updateProfileSettings(backend, userId, settings);
        return null;
      }),
    ),
  }),
});

export const {
  useCreateProfileMutation,
  useUpdateProfileMutation,
  useUpdateProfileSettingsMutation,
} = profileApi;
