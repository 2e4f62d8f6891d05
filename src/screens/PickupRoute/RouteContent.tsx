import { isLate } from '@kapsel/domain/pickupRoute';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MachinePin } from '../../components/machines/MachinePin';
import { useMachineStatusLabel } from '../../components/machines/useMachineStatusLabel';
import { Notice } from '../../components/Notice';
import { joinTextParts } from '../../libs/utils/text.utils';
import { formatPickupHours } from '../../components/packages/packageText.utils';
import { Skeleton } from '../../components/Skeleton';
import { useFormat } from '../../libs/i18n';
import { radius, spacing } from '../../libs/theme';
import type { MyPackage } from '../../store/myPackages.types';
import { RouteLegRow } from './RouteLegRow';
import { RouteMap } from './RouteMap';
import { RouteTotals } from './RouteTotals';
import { StopNumber } from './StopNumber';
import { usePickupRoute } from '../../components/pickupRoute/usePickupRoute';
import { useReplacedMachine } from './useReplacedMachine';

interface RouteContentProps {
  packages: readonly MyPackage[];
  now: number;
}

export function RouteContent({ packages, now }: RouteContentProps) {
  const { t } = useTranslation('route');
  const format = useFormat();
  const navigation = useNavigation();
  const getStatusLabel = useMachineStatusLabel();
  const { route, counts, nearbyMachines, isLoadingMachines } = usePickupRoute(
    packages,
    now,
  );
  const { pickupLegs, machineLeg } = route;
  const replacedMachine = useReplacedMachine(
    machineLeg?.destination.id,
    nearbyMachines,
    now,
  );

  return (
    <>
      <RouteMap route={route} now={now} />
      <ScrollView contentContainerStyle={styles.content}>
        <RouteTotals counts={counts} distanceMeters={route.distanceMeters} />
        {replacedMachine && machineLeg && (
          <Notice
            tone="warning"
            title={`${replacedMachine.name}: ${getStatusLabel(replacedMachine, now)}`}
            message={t('machineReplaced', {
              name: machineLeg.destination.name,
            })}
          />
        )}
        {pickupLegs.map((leg, index) => {
          const { listing, details, deadline } = leg.destination;
          return (
            <RouteLegRow
              key={listing.id}
              leg={leg}
              marker={<StopNumber index={index} />}
              title={details?.addressLabel ?? listing.areaLabel}
              detail={joinTextParts(
                format.money(listing.estValue),
                format.deadline(deadline, now),
                listing.pickupHours &&
                  t('pickupHours', {
                    hours: formatPickupHours(listing.pickupHours),
                  }),
              )}
              warning={isLate(leg) ? t('late') : undefined}
              onPress={() =>
                navigation.navigate('PackageDetail', { packageId: listing.id })
              }
            />
          );
        })}
        {machineLeg && (
          <RouteLegRow
            leg={machineLeg}
            marker={<MachinePin machine={machineLeg.destination} now={now} />}
            title={machineLeg.destination.name}
            detail={joinTextParts(
              getStatusLabel(machineLeg.destination, now),
              machineLeg.destination.address,
            )}
            onPress={() =>
              navigation.navigate('MachineDetail', {
                machineId: machineLeg.destination.id,
              })
            }
          />
        )}
        {!machineLeg && isLoadingMachines && (
          <Skeleton height={76} borderRadius={radius.md} />
        )}
        {!machineLeg && !isLoadingMachines && (
          <Notice
            message={t('noMachine')}
            action={{
              label: t('browseMachines'),
              onPress: () =>
                navigation.navigate(
                  'Tabs',
                  { screen: 'Map', params: { layer: 'machines' } },
                  { pop: true },
                ),
            }}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
});
