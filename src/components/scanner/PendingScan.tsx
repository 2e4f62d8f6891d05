import { getContainerClass } from '@kapsel/domain/products';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { AppText } from '../AppText';
import { joinTextParts } from '../../libs/utils/text.utils';
import { SectionTitle } from '../SectionTitle';
import { useAnnouncement } from '../useAnnouncement';
import { ClassPicker } from './ClassPicker';
import { CounterStatus } from './CounterStatus';
import type { Identification } from './countedScans';
import { useProductLookup } from './useProductLookup';

interface PendingScanProps {
  barcode: string;
  onIdentified(identification: Identification): void;
  onSkip(): void;
}

/** Identifies `barcode` from the registry, or else asks the user for its class. */
export function PendingScan({
  barcode,
  onIdentified,
  onSkip,
}: PendingScanProps) {
  const { t } = useTranslation('scanner');
  const { haptics } = useDevice();
  const { status, product } = useProductLookup(barcode);
  const reportIdentification = useEffectEvent(onIdentified);
  const isUnresolved = status !== 'loading' && status !== 'found';
  const title = isUnresolved ? t(`result.${status}`) : undefined;
  useAnnouncement(title);

  useEffect(() => {
    if (product) {
      const containerClass = getContainerClass(product);
      reportIdentification({ name: product.name, containerClass });
    }
  }, [product]);

  useEffect(() => {
    if (isUnresolved) {
      haptics.trigger('warning');
    }
  }, [isUnresolved, haptics]);

  if (!title) {
    return <CounterStatus icon="search" message={t('result.checking')} />;
  }
  return (
    <>
      <SectionTitle
        title={title}
        action={{ label: t('counter.skip'), onPress: onSkip }}
      />
      <AppText variant="footnote" tone="muted">
        {joinTextParts(barcode, t('counter.question'))}
      </AppText>
      <ClassPicker
        onSelect={containerClass =>
          onIdentified({ name: barcode, containerClass })
        }
      />
    </>
  );
}
