import { getPackageStatus, type PackageStatus } from '@kapsel/domain/packages';
import { getActiveReservations } from '../../store/myPackages.selectors';
import type { MyPackage, PackageRole } from '../../store/myPackages.types';

export type SectionKey =
  'awaitingPickup' | 'onMap' | 'hidden' | 'toPickUp' | 'toReturn' | 'finished';

export type ListItem =
  | { type: 'title'; key: SectionKey; packageCount: number }
  | { type: 'package'; key: string; myPackage: MyPackage };

function getSections(
  packages: readonly MyPackage[],
  role: PackageRole,
  now: number,
): [SectionKey, MyPackage[]][] {
  const reserved = getActiveReservations(packages, now);
  const filterByStatus = (...statuses: PackageStatus[]) =>
    packages.filter(({ listing }) =>
      statuses.includes(getPackageStatus(listing, now)),
    );

  if (role === 'giver') {
    const open = filterByStatus('open');
    return [
      ['awaitingPickup', reserved],
      ['onMap', open.filter(({ listing }) => !listing.hidden)],
      ['hidden', open.filter(({ listing }) => listing.hidden)],
      [
        'finished',
        filterByStatus('picked_up', 'completed', 'cancelled', 'expired'),
      ],
    ];
  }
  // A reservation that timed out is in no section.
  return [
    ['toPickUp', reserved],
    ['toReturn', filterByStatus('picked_up')],
    ['finished', filterByStatus('completed')],
  ];
}

/** The non-empty sections, flattened for a list. */
export function getListItems(
  packages: readonly MyPackage[],
  role: PackageRole,
  now: number,
): ListItem[] {
  return getSections(packages, role, now)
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
