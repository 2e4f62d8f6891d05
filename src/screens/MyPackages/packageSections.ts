import { getPackageStatus, type PackageStatus } from '@kapsel/domain/packages';
import {
  getActiveReservations,
  getUnreturnedPackages,
} from '../../store/myPackages.selectors';
import type { MyPackage, PackageRole } from '../../store/myPackages.types';

export type SectionKey =
  'awaitingPickup' | 'onMap' | 'toPickUp' | 'toReturn' | 'finished';

export type ListItem =
  | { type: 'title'; key: SectionKey; packageCount: number }
  | { type: 'package'; key: string; myPackage: MyPackage };

type Section = [SectionKey, MyPackage[]];

function getGiverSections(
  packages: readonly MyPackage[],
  now: number,
): Section[] {
  const filterByStatus = (...statuses: PackageStatus[]) =>
    packages.filter(({ listing }) =>
      statuses.includes(getPackageStatus(listing, now)),
    );

  return [
    ['awaitingPickup', getActiveReservations(packages, now)],
    ['onMap', filterByStatus('open')],
    [
      'finished',
      filterByStatus('picked_up', 'completed', 'cancelled', 'expired'),
    ],
  ];
}

/** A reservation that timed out is in no section. */
function getCollectorSections(
  packages: readonly MyPackage[],
  now: number,
): Section[] {
  return [
    ['toPickUp', getActiveReservations(packages, now)],
    ['toReturn', getUnreturnedPackages(packages)],
    ['finished', packages.filter(({ returnLogId }) => returnLogId !== null)],
  ];
}

/** The non-empty sections, flattened for a list. */
export function getListItems(
  packages: readonly MyPackage[],
  role: PackageRole,
  now: number,
): ListItem[] {
  const sections =
    role === 'giver'
      ? getGiverSections(packages, now)
      : getCollectorSections(packages, now);

  return sections
    .filter(([, sectionPackages]) => sectionPackages.length > 0)
    .flatMap(([key, sectionPackages]): ListItem[] => [
      { type: 'title', key, packageCount: sectionPackages.length },
      ...sectionPackages.map(myPackage => ({
        type: 'package' as const,
        key: myPackage.listing.id,
        myPackage,
      })),
    ]);
}
