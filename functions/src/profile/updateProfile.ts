import { updateProfileContract } from '@kapsel/domain/users';
import { getProfileRef } from '../runtime/collections';
import { defineCallable } from '../runtime/defineCallable';
import { getFormFields } from './getFormFields';

export const updateProfileCallable = defineCallable(
  updateProfileContract,
  { access: 'member' },
  async ({ form }, { firestore, caller }) => {
    await getProfileRef(firestore, caller.id).update(getFormFields(form));
    return {};
  },
);
