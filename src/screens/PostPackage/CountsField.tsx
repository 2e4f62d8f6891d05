import { type ContainerCounts, sumCounts } from '@kapsel/domain/containers';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CountsEditor } from '../../components/CountsEditor';
import { ScanCounterModal } from '../../components/scanner/ScanCounterModal';
import { SectionTitle } from '../../components/SectionTitle';
import { useValidationMessage } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { DraftControl } from './packageDraft';

export function CountsField({ control }: { control: DraftControl }) {
  const { t } = useTranslation('post');
  const getValidationMessage = useValidationMessage();
  const { field, fieldState } = useController({ control, name: 'counts' });
  const [isScanning, setIsScanning] = useState(false);

  function openScanner() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function addScannedCounts(scannedCounts: ContainerCounts) {
    setIsScanning(false);
    field.onChange(sumCounts([field.value, scannedCounts]));
  }

  return (
    <View style={styles.field}>
      <SectionTitle
        title={t('counts.title')}
        action={{
          label: t('counts.scan'),
          icon: 'barcode-outline',
          onPress: openScanner,
        }}
      />
      <CountsEditor
        counts={field.value}
        onChange={field.onChange}
        error={getValidationMessage(fieldState.error?.message)}
      />
      <ScanCounterModal
        isOpen={isScanning}
        onClose={() => setIsScanning(false)}
        onDone={addScannedCounts}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
