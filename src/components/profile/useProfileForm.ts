import { zodResolver } from '@hookform/resolvers/zod';
import { type Profile, profileFormSchema } from '@kapsel/domain/users';
import { useForm } from 'react-hook-form';

/** Without `profile` the form starts as an empty private account. */
export function useProfileForm(profile?: Profile) {
  const defaultValues = {
    accountType: profile?.accountType ?? 'private',
    displayName: profile?.displayName ?? '',
    companyName: profile?.companyName ?? '',
    taxId: profile?.taxId ?? '',
  };
  return useForm({ resolver: zodResolver(profileFormSchema), defaultValues });
}

export type ProfileFormControl = ReturnType<typeof useProfileForm>['control'];
