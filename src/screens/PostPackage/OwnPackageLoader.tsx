import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { PackageUnavailable } from '../../components/packages/PackageUnavailable';
import { usePackage } from '../../components/packages/usePackage';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { radius, spacing } from '../../libs/theme';
import { FormHeader } from './FormHeader';
import type { OwnPackage } from './packageDraft';

interface OwnPackageLoaderProps {
  packageId: string;
  title: string;
  children: (ownPackage: OwnPackage) => ReactNode;
}

function FormSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={132} borderRadius={radius.md} />
      <Skeleton width="40%" />
      <Skeleton height={156} borderRadius={radius.md} />
      <Skeleton width="50%" />
      <Skeleton height={52} borderRadius={radius.md} />
    </SkeletonGroup>
  );
}

/** Keeps the first loaded version, so that a later change cannot unmount the form. */
export function OwnPackageLoader({
  packageId,
  title,
  children,
}: OwnPackageLoaderProps) {
  const [openedAt] = useState(Date.now);
  const { view, error, retry, detailsError, retryDetails } = usePackage(
    packageId,
    openedAt,
  );
  const [ownPackage, setOwnPackage] = useState<OwnPackage | null>(null);

  if (ownPackage) {
    return children(ownPackage);
  }
  if (view?.role === 'giver' && view.details) {
    setOwnPackage({ listing: view.listing, details: view.details });
  }

  function renderPlaceholder() {
    if (view === undefined) {
      return error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <FormSkeleton />
      );
    }
    if (view?.role !== 'giver') {
      return <PackageUnavailable />;
    }
    return detailsError ? (
      <ErrorState error={detailsError} onRetry={retryDetails} />
    ) : (
      <FormSkeleton />
    );
  }

  return (
    <Screen header={<FormHeader title={title} />}>{renderPlaceholder()}</Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
});
