import type { Coordinates } from '@kapsel/domain/geo';
import type { Machine } from '@kapsel/domain/machines';
import { getMachineCoordinates } from '@kapsel/domain/mapQuery';
import { getFuzzedCoordinates } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { MachineRow } from '../../../components/machines/MachineRow';
import { PackageRow } from '../../../components/packages/PackageRow';
import { Sheet } from '../../../components/Sheet';
import type { MapLayer } from '../../../store/map/map.slice';
import type { LayerView } from '../layers/layer.types';
import type { PackageLayerView } from '../layers/usePackageLayer';
import type { MapSelection } from '../useMapSelection';
import { MachinePreview } from './MachinePreview';
import { MapSheet } from './MapSheet';
import { PackagePreview } from './PackagePreview';
import { RemovedPinNotice } from './RemovedPinNotice';

interface LayerSheetsProps {
  layer: MapLayer;
  packages: PackageLayerView;
  machines: LayerView<Machine>;
  selection: MapSelection;
  now: number;
  maxHeight: number;
  onHeightChange(height: number): void;
  onSelectPin(pinId: string, coordinates: Coordinates): void;
}

/** The preview of the selected pin, and the list of a cluster that no zoom level splits. */
export function LayerSheets({
  layer,
  packages,
  machines,
  selection,
  now,
  onSelectPin,
  ...sheetProps
}: LayerSheetsProps) {
  const { t } = useTranslation('map');
  const isInCluster = ({ id }: { id: string }) =>
    selection.clusterPinIds.includes(id);

  function renderPreview() {
    if (packages.selectedPin) {
      return (
        <PackagePreview
          listing={packages.selectedPin}
          isReservedByUser={packages.isSelectionReservedByUser}
          now={now}
          onClose={selection.clear}
        />
      );
    }
    if (machines.selectedPin) {
      return <MachinePreview machine={machines.selectedPin} now={now} />;
    }
    return <RemovedPinNotice layer={layer} onClose={selection.clear} />;
  }

  const clusterRows =
    layer === 'packages'
      ? packages.shownPins
          .filter(isInCluster)
          .map(listing => (
            <PackageRow
              key={listing.id}
              listing={listing}
              now={now}
              onPress={() =>
                onSelectPin(listing.id, getFuzzedCoordinates(listing))
              }
            />
          ))
      : machines.shownPins
          .filter(isInCluster)
          .map(machine => (
            <MachineRow
              key={machine.id}
              machine={machine}
              now={now}
              onPress={() =>
                onSelectPin(machine.id, getMachineCoordinates(machine))
              }
            />
          ));

  return (
    <>
      {selection.pinId !== null && (
        <MapSheet {...sheetProps} onClose={selection.clear}>
          {renderPreview()}
        </MapSheet>
      )}
      <Sheet
        isOpen={selection.clusterPinIds.length > 0}
        title={t(`${layer}.sameSpot`, { count: clusterRows.length })}
        onClose={selection.clear}
      >
        {clusterRows}
      </Sheet>
    </>
  );
}
