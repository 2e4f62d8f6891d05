import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';

interface OptionChipProps {
  icon: IconName;
  label: string;
  sheetTitle: string;
  children: (closeSheet: () => void) => ReactNode;
}

/** A chip that shows an optional field's value and edits it in a sheet. */
export function OptionChip({
  icon,
  label,
  sheetTitle,
  children,
}: OptionChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip icon={icon} label={label} onPress={openSheet} style={styles.chip} />
      <Sheet isOpen={isOpen} title={sheetTitle} onClose={closeSheet}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: '34%' },
});
