import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useMachineStatusLabel } from '../../components/machines/useMachineStatusLabel';
import { Notice } from '../../components/Notice';
import { usePickupRoute } from '../../components/pickupRoute/usePickupRoute';
import { spacing, useHasLargeText } from '../../libs/theme';
import type { MyPackage } from '../../store/myPackages.types';
import { MachineLegRow } from './MachineLegRow';
import { MachineSearchStatus } from './MachineSearchStatus';
import { PickupLegRow } from './PickupLegRow';
import { RouteMap } from './RouteMap';
import { RouteTotals } from './RouteTotals';
import { useReplacedMachine } from './useReplacedMachine';

interface RouteContentProps {
  packages: readonly MyPackage[];
  now: number;
}

export function RouteContent({ packages, now }: RouteContentProps) {
  const { t } = useTranslation('route');
  const getStatusLabel = useMachineStatusLabel();
  const hasLargeText = useHasLargeText();
  const { height } = useWindowDimensions();
  const { route, counts, nearbyMachines, machineQuery } = usePickupRoute(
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
      {/* The key fits the route again after the window is resized. */}
      {!hasLargeText && (
        <RouteMap key={height} route={route} now={now} variant="fixed" />
      )}
      <ScrollView contentContainerStyle={styles.content}>
        {hasLargeText && <RouteMap route={route} now={now} variant="inline" />}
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
        {pickupLegs.map((leg, index) => (
          <PickupLegRow
            key={leg.destination.listing.id}
            leg={leg}
            index={index}
            now={now}
          />
        ))}
        {machineLeg ? (
          <MachineLegRow leg={machineLeg} now={now} />
        ) : (
          <MachineSearchStatus query={machineQuery} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
});
