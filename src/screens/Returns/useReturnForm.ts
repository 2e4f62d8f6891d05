import {
  type ContainerCounts,
  EMPTY_COUNTS,
  sumCounts,
} from '@kapsel/domain/containers';
import {
  MAX_RETURN_PACKAGE_COUNT,
  returnCountsSchema,
} from '@kapsel/domain/returns';
import { useState } from 'react';
import { useDocumentId } from '../../libs/hooks/useDocumentId';
import { useMyPackages } from '../../store/myPackages.hooks';
import { getUnreturnedPackages } from '../../store/myPackages.selectors';
import { useLogReturnMutation } from '../../store/returns.api';
import { addCorrection, getCorrection } from './countCorrection.utils';

/** The counts are the selected packages' sum plus the user's own correction. */
export function useReturnForm(machineId?: string, initialPackageId?: string) {
  const returnLogId = useDocumentId();
  const { packages: reservations = [] } = useMyPackages('collector');
  const [selectedIds, setSelectedIds] = useState(
    initialPackageId ? [initialPackageId] : [],
  );
  const [correction, setCorrection] = useState(EMPTY_COUNTS);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [logReturn, { data, error, isLoading }] = useLogReturnMutation();

  // A package stays listed when this very log covers it: the reply may have been lost.
  const packages = [
    ...getUnreturnedPackages(reservations),
    ...reservations.filter(item => item.returnLogId === returnLogId),
  ].slice(0, MAX_RETURN_PACKAGE_COUNT);
  const selectedListings = packages
    .map(({ listing }) => listing)
    .filter(({ id }) => selectedIds.includes(id));
  const packageCounts = sumCounts(selectedListings.map(item => item.counts));
  const counts = addCorrection(packageCounts, correction);
  const countsIssue = returnCountsSchema.safeParse(counts).error?.issues[0];

  function togglePackage(packageId: string) {
    setSelectedIds(ids =>
      ids.includes(packageId)
        ? ids.filter(id => id !== packageId)
        : [...ids, packageId],
    );
  }

  function setCounts(nextCounts: ContainerCounts) {
    setCorrection(getCorrection(packageCounts, nextCounts));
  }

  function submitReturn() {
    setHasSubmitted(true);
    if (!countsIssue) {
      logReturn({
        returnLogId,
        machineId: machineId ?? null,
        packageIds: selectedListings.map(({ id }) => id),
        counts,
      });
    }
  }

  return {
    packages,
    selectedIds,
    togglePackage,
    counts,
    setCounts,
    countsErrorKey: hasSubmitted ? countsIssue?.message : undefined,
    hasTypedCounts: Object.values(correction).some(count => count !== 0),
    submitReturn,
    savedLog: data,
    error,
    isLoading,
  };
}
