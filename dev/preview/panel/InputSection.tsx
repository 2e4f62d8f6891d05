import { useState } from 'react';
import { Section } from './Section';
import type { Phone } from './usePhone';

interface SendFormProps {
  label: string;
  action: string;
  initialValue: string;
  onSend?(value: string): void;
}

function SendForm({ label, action, initialValue, onSend }: SendFormProps) {
  const [value, setValue] = useState(initialValue);
  return (
    <form
      className="send"
      onSubmit={event => {
        event.preventDefault();
        onSend?.(value.trim());
      }}
    >
      <input
        aria-label={label}
        value={value}
        onChange={event => setValue(event.target.value)}
      />
      <button>{action}</button>
    </form>
  );
}

export function InputSection({ phone: { controller } }: { phone: Phone }) {
  return (
    <Section icon="barcode-outline" title="Barcode and deep link">
      <SendForm
        label="Barcode"
        action="Scan"
        initialValue="5901234123457"
        onSend={controller?.scanBarcode}
      />
      <SendForm
        label="Deep link"
        action="Open"
        initialValue="kapsel://package/demo-cafe-open"
        onSend={controller?.openLink}
      />
    </Section>
  );
}
