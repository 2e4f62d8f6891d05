import type { FlagCase } from '@kapsel/domain/flags';
import type { PackageListing } from '@kapsel/domain/packages';

/** Both the giver and the collector are parties to a doubted pickup. */
export function isOwnCase(
  flagCase: FlagCase,
  listing: PackageListing | undefined,
  moderatorId: string,
): boolean {
  return flagCase.authorId === moderatorId || listing?.giverId === moderatorId;
}
