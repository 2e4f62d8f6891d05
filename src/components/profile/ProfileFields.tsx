import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Mask } from 'react-native-mask-input';
import { spacing } from '../../libs/theme';
import { AppText } from '../AppText';
import { FormTextField } from '../FormTextField';
import { OptionList } from '../OptionList';
import type { ProfileFormControl } from './useProfileForm';

const TAX_ID_PLACEHOLDER = '000-000-00-00';
const TAX_ID_MASK: Mask = [...TAX_ID_PLACEHOLDER].map(character =>
  character === '0' ? /\d/ : character,
);

export function ProfileFields({ control }: { control: ProfileFormControl }) {
  const { t } = useTranslation('auth');
  const { field: accountType } = useController({
    control,
    name: 'accountType',
  });

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <View style={styles.accountType}>
        <AppText variant="subheadStrong">{t('profile.accountType')}</AppText>
        <OptionList
          label={t('profile.accountType')}
          value={accountType.value}
          onChange={accountType.onChange}
          options={[
            {
              value: 'private',
              icon: 'person-outline',
              label: t('profile.private'),
              description: t('profile.privateDescription'),
            },
            {
              value: 'business',
              icon: 'storefront-outline',
              label: t('profile.business'),
              description: t('profile.businessDescription'),
            },
          ]}
        />
      </View>
      {accountType.value === 'business' && (
        <>
          <FormTextField
            control={control}
            name="companyName"
            label={t('profile.companyName')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="taxId"
            label={t('profile.taxId')}
            placeholder={TAX_ID_PLACEHOLDER}
            mask={TAX_ID_MASK}
            inputMode="numeric"
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  accountType: { gap: spacing.sm },
});
