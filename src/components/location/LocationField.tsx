import type { LabeledLocation } from '@kapsel/domain/geocoding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../libs/i18n';
import { radius, sizes, spacing, useTheme } from '../../libs/theme';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { Touchable } from '../Touchable';
import { LocationPickerModal } from './LocationPickerModal';
import { LocationPreview } from './LocationPreview';
import { useAutomaticLocation } from './useAutomaticLocation';

interface LocationFieldProps {
  /** While null, the field asks for the user's position and reports it. */
  value: LabeledLocation | null;
  onChange: (location: LabeledLocation) => void;
  error?: string;
}

export function LocationField({ value, onChange, error }: LocationFieldProps) {
  const { t } = useTranslation(['location', 'common']);
  const { colors } = useTheme();
  const format = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { problem, accuracyMeters } = useAutomaticLocation(value, onChange);
  const isLocating = value === null && problem === null;
  const emptyTitle = t(isLocating ? 'field.locating' : 'field.chooseTitle');

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={
          value
            ? t('field.changeLabel', { address: value.addressLabel })
            : t('field.chooseLabel')
        }
        onPress={() => setIsPickerOpen(true)}
        style={[
          styles.card,
          { backgroundColor: colors.card },
          error ? [styles.invalidCard, { borderColor: colors.error }] : null,
        ]}
      >
        <LocationPreview
          coordinates={value?.coordinates ?? null}
          isLocating={isLocating}
        />
        <View style={styles.row}>
          <AppText
            variant="subheadStrong"
            tone={isLocating ? 'muted' : 'default'}
            style={styles.address}
          >
            {value?.addressLabel ?? emptyTitle}
          </AppText>
          <AppText variant="subheadStrong" tone="accent">
            {t(value ? 'common:actions.change' : 'field.choose')}
          </AppText>
        </View>
      </Touchable>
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
  card: { borderRadius: radius.md, overflow: 'hidden' },
  invalidCard: { borderWidth: 1 },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  address: { flex: 1, minWidth: '65%' },
});
