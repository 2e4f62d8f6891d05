import type { Machine } from '@kapsel/domain/machines';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MachineRow } from '../../components/machines/MachineRow';
import { Sheet } from '../../components/Sheet';
import { useNow } from '../../libs/hooks/useNow';

interface DuplicateSheetProps {
  machines: Machine[];
  onSelect(machineId: string): void;
  onAddAnyway(): void;
  onClose(): void;
}

export function DuplicateSheet({
  machines,
  onSelect,
  onAddAnyway,
  onClose,
}: DuplicateSheetProps) {
  const { t } = useTranslation('machines');
  const now = useNow();

  return (
    <Sheet isOpen title={t('add.duplicateTitle')} onClose={onClose}>
      <AppText variant="subhead" tone="muted">
        {t('add.duplicateMessage')}
      </AppText>
      {machines.map(machine => (
        <MachineRow
          key={machine.id}
          machine={machine}
          now={now}
          onPress={() => onSelect(machine.id)}
        />
      ))}
      <Button
        variant="secondary"
        label={t('add.addAnyway')}
        onPress={onAddAnyway}
      />
    </Sheet>
  );
}
