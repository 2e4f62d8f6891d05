import {
  isLate,
  isOutsidePickupHours,
  type RouteLeg,
} from '@kapsel/domain/pickupRoute';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatPickupHours } from '../../components/packages/packageText.utils';
import type { PackageStop } from '../../components/pickupRoute/usePickupRoute';
import { useFormat } from '../../libs/i18n';
import { joinTextParts } from '../../libs/utils/text.utils';
import { RouteLegRow } from './RouteLegRow';
import { StopNumber } from './StopNumber';

interface PickupLegRowProps {
  leg: RouteLeg<PackageStop>;
  index: number;
  now: number;
}

export function PickupLegRow({ leg, index, now }: PickupLegRowProps) {
  const { t } = useTranslation('route');
  const format = useFormat();
  const navigation = useNavigation();
  const { listing, details, deadline, pickupHours } = leg.destination;

  function getWarning() {
    if (isLate(leg)) {
      return t('late');
    }
    return isOutsidePickupHours(leg) ? t('outsideHours') : undefined;
  }

  return (
    <RouteLegRow
      leg={leg}
      marker={<StopNumber index={index} />}
      title={details?.addressLabel ?? listing.areaLabel}
      detail={joinTextParts(
        format.money(listing.estValue),
        format.deadline(deadline, now),
        pickupHours &&
          t('pickupHours', { hours: formatPickupHours(pickupHours) }),
      )}
      warning={getWarning()}
      onPress={() =>
        navigation.navigate('PackageDetail', { packageId: listing.id })
      }
    />
  );
}
