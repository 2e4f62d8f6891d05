import { type ContainerCounts, sumCounts } from '@kapsel/domain/containers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SectionTitle } from '../SectionTitle';
import { ScanCounterModal } from './ScanCounterModal';

interface CountsTitleProps {
  title: string;
  counts: ContainerCounts;
  onChange(counts: ContainerCounts): void;
}

/** The title of a counts editor, with an action that adds to `counts` by scanning. */
export function CountsTitle({ title, counts, onChange }: CountsTitleProps) {
  const { t } = useTranslation('scanner');
  const [isCounterOpen, setIsCounterOpen] = useState(false);

  function openCounter() {
    Keyboard.dismiss();
    setIsCounterOpen(true);
  }

  function addCounts(scannedCounts: ContainerCounts) {
    setIsCounterOpen(false);
    onChange(sumCounts([counts, scannedCounts]));
  }

  return (
    <>
      <SectionTitle
        title={title}
        action={{
          label: t('counter.open'),
          icon: 'barcode-outline',
          onPress: openCounter,
        }}
      />
      <ScanCounterModal
        isOpen={isCounterOpen}
        onClose={() => setIsCounterOpen(false)}
        onDone={addCounts}
      />
    </>
  );
}
