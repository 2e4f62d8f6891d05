import { tz } from '@date-fns/tz';
import { DomainError, SERVICE_TIME_ZONE } from '@kapsel/domain/common';
import { getPackageStatus } from '@kapsel/domain/packages';
import type { Pickup, ReportPeriod } from '@kapsel/domain/reports';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { getListingsRef } from '../packages/store/packageRefs';
import type { CallContext } from '../runtime/defineCallable';

const IN_POLAND = { in: tz(SERVICE_TIME_ZONE) };

/** The undisputed pickups of the calling business in `period`, oldest first. */
export async function loadPickups(
  { firestore, caller, now }: CallContext,
  period: ReportPeriod,
): Promise<Pickup[]> {
  if (caller.accountType !== 'business') {
    throw new DomainError('permission_denied', 'accountType is not business.');
  }
  const startAt = parseISO(period.from, IN_POLAND).getTime();
  const endAt = addDays(parseISO(period.to, IN_POLAND), 1).getTime();
  const snapshot = await getListingsRef(firestore)
    .where('giverId', '==', caller.id)
    .where('pickedUpAt', '>=', startAt)
    .where('pickedUpAt', '<', endAt)
    .orderBy('pickedUpAt')
    .get();

  return snapshot.docs
    .filter(document => !document.data().isPickupDisputed)
    .map(document => {
      const listing = document.data();
      return {
        packageId: listing.id,
        date: formatISO(document.get('pickedUpAt'), {
          ...IN_POLAND,
          representation: 'date',
        }),
        areaLabel: listing.areaLabel,
        counts: listing.counts,
        isCompleted: getPackageStatus(listing, now) === 'completed',
      };
    });
}
