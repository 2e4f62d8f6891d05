import type { HandoverMode, PackageListing } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { joinTextParts } from '../../libs/utils/text.utils';
import type { IconName } from '../Icon';
import { IconLine } from '../IconLine';
import { formatPickupHours } from './packageText.utils';

export const HANDOVER_ICONS: Record<HandoverMode, IconName> = {
  left_outside: 'home-outline',
  in_person: 'people-outline',
};

export function PickupTerms({ listing }: { listing: PackageListing }) {
  const { t } = useTranslation('packages');
  const { handoverMode, pickupHours } = listing;
  const hoursText =
    pickupHours && t('pickupHours', { hours: formatPickupHours(pickupHours) });

  return (
    <IconLine
      icon={HANDOVER_ICONS[handoverMode]}
      text={joinTextParts(t(`handoverMode.${handoverMode}`), hoursText)}
    />
  );
}
