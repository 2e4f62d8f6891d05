import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import type { MapLayer } from '../../../store/map/map.slice';

interface ClusterSheetProps<Pin> {
  layer: MapLayer;
  pins: readonly Pin[];
  /** The cluster's members; empty while the sheet is closed. */
  pinIds: readonly string[];
  renderRow(pin: Pin): ReactNode;
  onClose(): void;
}

/** Lists the pins of a cluster that no zoom level splits. */
export function ClusterSheet<Pin extends { id: string }>({
  layer,
  pins,
  pinIds,
  renderRow,
  onClose,
}: ClusterSheetProps<Pin>) {
  const { t } = useTranslation('map');
  const members = pins.filter(pin => pinIds.includes(pin.id));

  return (
    <Sheet
      isOpen={pinIds.length > 0}
      title={t(`${layer}.sameSpot`, { count: members.length })}
      onClose={onClose}
    >
      {members.map(renderRow)}
    </Sheet>
  );
}
