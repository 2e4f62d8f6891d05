import type { Flag, StoredFlagCase } from '@kapsel/domain/flags';
import type { PackageListing } from '@kapsel/domain/packages';

interface CaseFacts {
  flagCase: StoredFlagCase;
  listing: PackageListing | undefined;
  flags: readonly Flag[];
}

/** Considers the open flags, or every flag once the case is decided. */
function isOnlyFlagger(flags: readonly Flag[], userId: string): boolean {
  const openFlags = flags.filter(flag => !flag.resolved);
  const currentFlags = openFlags.length > 0 ? openFlags : flags;
  return (
    currentFlags.length > 0 &&
    currentFlags.every(flag => flag.userId === userId)
  );
}

/**
 * Both the giver and the collector are parties to a doubted pickup. So is the
 * only flagger of a case: otherwise a moderator could flag any target to read
 * its note and its author.
 */
export function isOwnCase(
  { flagCase, listing, flags }: CaseFacts,
  moderatorId: string,
): boolean {
  return (
    flagCase.authorId === moderatorId ||
    listing?.giverId === moderatorId ||
    isOnlyFlagger(flags, moderatorId)
  );
}
