import { getFuzzedCoordinates } from '@kapsel/domain/packages';
import { PackageRow } from '../../../components/packages/PackageRow';
import type { PackageLayerView } from '../layers/usePackageLayer';
import { ClusterSheet } from './ClusterSheet';
import { MapSheet } from './MapSheet';
import { PackagePreview } from './PackagePreview';
import { RemovedPinNotice } from './RemovedPinNotice';
import type { LayerSheetsProps } from './sheets.types';

export function PackageSheets({
  view,
  selection,
  now,
  onSelectPin,
  ...sheetProps
}: LayerSheetsProps<PackageLayerView>) {
  return (
    <>
      {selection.pinId !== null && (
        <MapSheet {...sheetProps} onClose={selection.clear}>
          {view.selectedListing ? (
            <PackagePreview
              listing={view.selectedListing}
              isReservedByUser={view.isSelectionReservedByUser}
              now={now}
              onClose={selection.clear}
            />
          ) : (
            <RemovedPinNotice layer="packages" onClose={selection.clear} />
          )}
        </MapSheet>
      )}
      <ClusterSheet
        layer="packages"
        pins={view.listings}
        pinIds={selection.clusterPinIds}
        onClose={selection.clear}
        renderRow={listing => (
          <PackageRow
            key={listing.id}
            listing={listing}
            now={now}
            onPress={() =>
              onSelectPin(listing.id, getFuzzedCoordinates(listing))
            }
          />
        )}
      />
    </>
  );
}
