import { useTranslation } from 'react-i18next';
import { CounterStatus } from './CounterStatus';
import type { Identification } from './countedScans';

export function LastScanStatus({
  identification,
}: {
  identification: Identification | null;
}) {
  const { t } = useTranslation('scanner');

  if (!identification) {
    return <CounterStatus icon="barcode-outline" message={t('counter.hint')} />;
  }
  const { name, containerClass } = identification;
  return containerClass ? (
    <CounterStatus
      tone="success"
      icon="checkmark-circle"
      message={t('counter.counted', { name })}
    />
  ) : (
    <CounterStatus
      tone="warning"
      icon="close-circle"
      message={t('counter.excluded', { name })}
    />
  );
}
