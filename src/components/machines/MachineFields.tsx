import {
  CONTAINER_CLASSES,
  type ContainerClass,
} from '@kapsel/domain/containers';
import {
  type MachineForm,
  OPENING_NOTES_MAX_LENGTH,
} from '@kapsel/domain/machines';
import { type UseFormReturn, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { FormTextField } from '../FormTextField';
import { LocationField } from '../location/LocationField';
import { OptionList } from '../OptionList';

export function MachineFields({ form }: { form: UseFormReturn<MachineForm> }) {
  const { t } = useTranslation(['machines', 'common']);
  const { control, setValue } = form;
  const address = useWatch({ control, name: 'address' });
  const coordinates = useController({ control, name: 'coordinates' });
  const kind = useController({ control, name: 'kind' }).field;
  const accepted = useController({ control, name: 'acceptedClasses' }).field;
  const acceptedClasses = accepted.value ?? [];

  function toggleClass(toggledKey: ContainerClass) {
    const nextClasses = CONTAINER_CLASSES.filter(
      key => acceptedClasses.includes(key) !== (key === toggledKey),
    );
    accepted.onChange(nextClasses.length > 0 ? nextClasses : null);
  }

  return (
    <>
      <LocationField
        value={
          address === null
            ? null
            : { coordinates: coordinates.field.value, addressLabel: address }
        }
        error={coordinates.fieldState.error && t('form.locationRequired')}
        onChange={location => {
          coordinates.field.onChange(location.coordinates);
          setValue('address', location.addressLabel);
        }}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
      />
      <View style={styles.section}>
        <AppText variant="subheadStrong">{t('form.kind')}</AppText>
        <OptionList
          label={t('form.kind')}
          value={kind.value}
          onChange={kind.onChange}
          options={[
            {
              value: 'rvm',
              icon: 'hardware-chip-outline',
              label: t('form.rvm'),
            },
            {
              value: 'manual',
              icon: 'person-outline',
              label: t('form.manual'),
            },
          ]}
        />
      </View>
      <View style={styles.section}>
        <AppText variant="subheadStrong">{t('form.accepts')}</AppText>
        <View style={styles.chips}>
          {CONTAINER_CLASSES.map(key => (
            <Chip
              key={key}
              label={t(`common:containers.${key}.name`)}
              isSelected={acceptedClasses.includes(key)}
              onPress={() => toggleClass(key)}
            />
          ))}
        </View>
      </View>
      <FormTextField
        control={control}
        name="openingNotes"
        label={t('form.openingNotes')}
        placeholder={t('form.openingNotesPlaceholder')}
        characterLimit={OPENING_NOTES_MAX_LENGTH}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
