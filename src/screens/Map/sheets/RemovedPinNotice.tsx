import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { MapLayer } from '../../../store/map/map.slice';

interface RemovedPinNoticeProps {
  layer: MapLayer;
  onClose(): void;
}

/** Replaces the preview of a pin that left the map while it was selected. */
export function RemovedPinNotice({ layer, onClose }: RemovedPinNoticeProps) {
  const { t } = useTranslation(['map', 'common']);
  return (
    <>
      <Notice tone="warning" message={t(`${layer}.removed`)} />
      <Button
        label={t('common:actions.close')}
        variant="secondary"
        onPress={onClose}
      />
    </>
  );
}
