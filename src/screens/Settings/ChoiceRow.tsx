import { useState } from 'react';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { type Option, OptionList } from '../../components/OptionList';
import { Sheet } from '../../components/Sheet';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the chosen option and opens the others in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function chooseValue(nextValue: Value) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <OptionList
          label={title}
          options={options}
          value={value}
          onChange={chooseValue}
        />
      </Sheet>
    </>
  );
}
