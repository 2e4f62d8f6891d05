import type { PackageDetails } from '@kapsel/domain/packages';
import { PartyRow } from './PartyRow';

interface OtherPartyProps {
  details: PackageDetails;
  isCollector: boolean;
  /** False after a timeout, when `details` may still name the collector. */
  hasCollector: boolean;
}

export function OtherParty({
  details,
  isCollector,
  hasCollector,
}: OtherPartyProps) {
  const party = isCollector ? details.giver : details.collector;
  const name = party?.displayName ?? details.formerCollectorName;

  if (name === null) {
    return null;
  }
  return (
    <PartyRow
      // A new reservation closes a confirmation that was about the former collector.
      key={details.lastReservationId}
      packageId={details.packageId}
      reservationId={details.lastReservationId}
      name={name}
      reliability={party && hasCollector ? party.reliability : null}
    />
  );
}
