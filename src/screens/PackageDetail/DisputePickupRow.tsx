import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlagSheet } from '../../components/flags/FlagSheet';
import { ListRow } from '../../components/ListRow';

export function DisputePickupRow({ packageId }: { packageId: string }) {
  const { t } = useTranslation('packages');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="flag-outline"
        title={t('actions.disputePickup')}
        hasDivider={false}
        onPress={() => setIsOpen(true)}
      />
      <FlagSheet
        isOpen={isOpen}
        target={{ type: 'pickup', id: packageId }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
