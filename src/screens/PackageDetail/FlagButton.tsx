import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlagSheet } from '../../components/flags/FlagSheet';
import { IconButton } from '../../components/IconButton';

export function FlagButton({ packageId }: { packageId: string }) {
  const { t } = useTranslation('flags');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="flag-outline"
        variant="floating"
        label={t('title.package')}
        onPress={() => setIsOpen(true)}
      />
      <FlagSheet
        isOpen={isOpen}
        target={{ type: 'package', id: packageId }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
