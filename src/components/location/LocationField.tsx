import type { LabeledLocation } from '@kapsel/domain/geocoding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../libs/i18n';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { LocationCard } from './LocationCard';
import { LocationPickerModal } from './LocationPickerModal';
import { LocationPreview } from './LocationPreview';
import { useAutomaticLocation } from './useAutomaticLocation';

interface LocationFieldProps {
  /** While null, the field asks for the user's position and reports it. */
  value: LabeledLocation | null;
  onChange: (location: LabeledLocation) => void;
  /** Receives the location that GPS fills in. Defaults to `onChange`. */
  onDetect?: (location: LabeledLocation) => void;
  error?: string;
}

export function LocationField({
  value,
  onChange,
  onDetect = onChange,
  error,
}: LocationFieldProps) {
  const { t } = useTranslation(['location', 'common']);
  const format = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { problem, accuracyMeters } = useAutomaticLocation(
    value,
    value ? onChange : onDetect,
  );
  const isLocating = value === null && problem === null;
  const emptyTitle = t(isLocating ? 'field.locating' : 'field.chooseTitle');

  return (
    <View style={styles.field}>
      <LocationCard
        map={
          <LocationPreview
            coordinates={value?.coordinates ?? null}
            isLocating={isLocating}
          />
        }
        title={value?.addressLabel ?? emptyTitle}
        actionLabel={t(value ? 'common:actions.change' : 'field.choose')}
        accessibilityLabel={
          value
            ? t('field.changeLabel', { address: value.addressLabel })
            : t('field.chooseLabel')
        }
        isInvalid={Boolean(error)}
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldError message={error} />
      {problem && !error && (
        <AppText variant="footnote" tone={value ? 'warning' : 'muted'}>
          {t(`field.${problem}`, { distance: format.distance(accuracyMeters) })}
        </AppText>
      )}
      <LocationPickerModal
        isOpen={isPickerOpen}
        initialLocation={value}
        onConfirm={location => {
          setIsPickerOpen(false);
          onChange(location);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
