import { z } from 'zod';
import { type CallableContract, emptySchema, languageSchema } from '../common';
import { profileSchema } from './profile';
import { profileFormSchema } from './profileForm';

export const createProfileContract = {
  name: 'createProfile',
  request: z.object({ form: profileFormSchema, language: languageSchema }),
  response: profileSchema,
} satisfies CallableContract;

export const updateProfileContract = {
  name: 'updateProfile',
  request: z.object({ form: profileFormSchema }),
  response: emptySchema,
} satisfies CallableContract;
