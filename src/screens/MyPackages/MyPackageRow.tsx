import { getTotalCount } from '@kapsel/domain/containers';
import { getPackageStatus } from '@kapsel/domain/packages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PackageCard } from '../../components/packages/PackageCard';
import { PackageStatusChip } from '../../components/packages/PackageStatusChip';
import {
  getTimeLeftMs,
  getTimeLeftTone,
} from '../../components/packages/reservationTime.utils';
import { useDistanceText } from '../../components/packages/useDistanceText';
import { usePackageNavigation } from '../../components/packages/usePackageNavigation';
import { StatusChip } from '../../components/StatusChip';
import { useFormat } from '../../libs/i18n';
import { spacing, useTheme } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';
import type { MyPackage, PackageRole } from '../../store/myPackages.types';
import { useUnreadMessageCount } from '../../store/notifications.hooks';

interface MyPackageRowProps {
  myPackage: MyPackage;
  role: PackageRole;
  now: number;
}

function RowChip({
  myPackage: { listing, returnLogId },
  role,
  now,
}: MyPackageRowProps) {
  const format = useFormat();

  if (role === 'collector' && getPackageStatus(listing, now) === 'reserved') {
    const timeLeftMs = getTimeLeftMs(listing, now);
    return (
      <StatusChip
        label={format.duration(timeLeftMs)}
        tone={getTimeLeftTone(timeLeftMs)}
      />
    );
  }
  return (
    <PackageStatusChip
      listing={listing}
      now={now}
      role={role}
      isReturned={returnLogId !== null}
    />
  );
}

function RepostButton({ packageId }: { packageId: string }) {
  const { t } = useTranslation('packages');
  const { colors } = useTheme();
  const { openPostForm } = usePackageNavigation();

  return (
    <View style={[styles.repost, { borderTopColor: colors.borderStrong }]}>
      <Button
        label={t('actions.repost')}
        icon="repeat"
        variant="accent"
        onPress={() => openPostForm({ repostPackageId: packageId })}
      />
    </View>
  );
}

export function MyPackageRow(props: MyPackageRowProps) {
  const { myPackage, role, now } = props;
  const { listing, details } = myPackage;
  const { t } = useTranslation(['packages', 'common']);
  const format = useFormat();
  const navigation = useNavigation();
  const distanceText = useDistanceText(listing, details);
  const unreadCount = useUnreadMessageCount(listing.id);
  const status = getPackageStatus(listing, now);
  const awaitsPickup = status === 'open' || status === 'reserved';

  function getStatusDetail(): string | null {
    if (status === 'open') {
      return format.deadline(listing.availableUntil, now);
    }
    if (status === 'reserved') {
      return role === 'collector'
        ? distanceText
        : format.deadline(listing.reservedUntil, now);
    }
    return format.relativeDay(listing.pickedUpAt ?? listing.createdAt, now);
  }

  function getAlert(): string | undefined {
    if (status === 'reserved' && unreadCount > 0) {
      return t('list.unreadCount', { count: unreadCount });
    }
    if (awaitsPickup && listing.missingReportedAt !== null) {
      return t(role === 'giver' ? 'missing.question' : 'missing.shortWarning');
    }
    if (role === 'giver' && listing.isPickupDisputed) {
      return t('detail.disputedTitle');
    }
  }

  return (
    <PackageCard
      listing={listing}
      title={details?.addressLabel ?? listing.areaLabel}
      subtitle={joinTextParts(
        t('common:containerCount', { count: getTotalCount(listing.counts) }),
        getStatusDetail(),
      )}
      chip={<RowChip {...props} />}
      alert={getAlert()}
      footer={
        role === 'giver' &&
        !awaitsPickup && <RepostButton packageId={listing.id} />
      }
      onPress={() =>
        navigation.navigate('PackageDetail', { packageId: listing.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  repost: {
    marginHorizontal: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
