import { getDepositValue } from '@kapsel/domain/containers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../libs/i18n';
import { spacing, useHasLargeText, useTheme } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';
import type { MyPackage } from '../../store/myPackages.types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { getRoutePackages, usePickupRoute } from './usePickupRoute';

interface PickupRouteCardProps {
  reservations: readonly MyPackage[];
  now: number;
}

function RouteSummary({ reservations, now }: PickupRouteCardProps) {
  const { t } = useTranslation(['route', 'common']);
  const { colors } = useTheme();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  const { route, counts } = usePickupRoute(reservations, now);
  const stopCount = route.pickupLegs.length;
  const packages = t('common:packageCount', { count: stopCount });
  const title = route.machineLeg ? 'card.withMachine' : 'card.packagesOnly';

  return (
    <Card
      tone="accent"
      onPress={() => navigation.navigate('PickupRoute')}
      style={styles.card}
    >
      {!hasLargeText && (
        <Icon name="walk-outline" size={26} color={colors.accentText} />
      )}
      <View style={styles.texts}>
        <AppText variant="subheadStrong">
          {stopCount > 0 ? t(title, { packages }) : t('card.machineOnly')}
        </AppText>
        <AppText variant="footnote">
          {joinTextParts(
            route.distanceMeters > 0 &&
              t('approximately', {
                value: format.distance(route.distanceMeters),
              }),
            format.money(getDepositValue(counts)),
          )}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}

/** Renders nothing when there is nothing to pick up or return. */
export function PickupRouteCard({ reservations, now }: PickupRouteCardProps) {
  const packages = getRoutePackages(reservations, now);
  return (
    packages.length > 0 && <RouteSummary reservations={packages} now={now} />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
