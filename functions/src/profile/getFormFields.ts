import type { Profile, ProfileForm } from '@kapsel/domain/users';

export function getFormFields(
  form: ProfileForm,
): Pick<Profile, 'displayName' | 'accountType' | 'companyName' | 'taxId'> {
  return form.accountType === 'business'
    ? form
    : { ...form, companyName: null, taxId: null };
}
