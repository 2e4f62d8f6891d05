import { getPackageStatus, type PackageListing } from '@kapsel/domain/packages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';
import type { PackageRole } from '../../store/myPackages.types';
import { AppText } from '../AppText';
import { CountsSummary } from '../CountsSummary';
import { IconLine } from '../IconLine';
import { MissingWarning } from './MissingWarning';
import { PackageHeadline } from './PackageHeadline';
import { PickupTerms } from './PickupTerms';
import { useDistanceText } from './useDistanceText';

interface PackageSummaryProps {
  listing: PackageListing;
  now: number;
  /** Omits the line about what a reservation reveals. */
  isOwn?: boolean;
  role?: PackageRole | null;
  /** More lines, shown above the pickup terms. */
  children?: ReactNode;
}

/** The public part of a package. */
export function PackageSummary({
  listing,
  now,
  isOwn = false,
  role,
  children,
}: PackageSummaryProps) {
  const { t } = useTranslation(['packages', 'common']);
  const format = useFormat();
  const distanceText = useDistanceText(listing);
  const isOpen = getPackageStatus(listing, now) === 'open';

  return (
    <View style={styles.summary}>
      <View>
        <PackageHeadline listing={listing} now={now} role={role} />
        <AppText variant="subhead" tone="muted">
          {joinTextParts(
            listing.areaLabel,
            distanceText,
            t('common:bagCount', { count: listing.bags }),
          )}
        </AppText>
      </View>
      <MissingWarning listing={listing} now={now} />
      <CountsSummary counts={listing.counts} />
      <View style={styles.lines}>
        {children}
        {isOpen && (
          <IconLine
            icon="time-outline"
            text={t('detail.availableUntil', {
              deadline: format.deadline(listing.availableUntil, now),
            })}
          />
        )}
        <PickupTerms listing={listing} />
        {isOpen && !isOwn && (
          <IconLine
            icon="lock-closed-outline"
            text={t(listing.hasPhoto ? 'privacyHintWithPhoto' : 'privacyHint')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  lines: { gap: spacing.sm },
});
