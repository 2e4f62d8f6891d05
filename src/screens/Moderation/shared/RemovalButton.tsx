import { type ComponentProps, useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useErrorMessage } from '../../../libs/i18n';

export interface MutationState {
  error?: unknown;
  isLoading: boolean;
  isSuccess: boolean;
}

export interface Removal {
  label: string;
  /** The confirmation's title and message. */
  title: string;
  message: string;
  state: MutationState;
  run(): void;
}

interface RemovalButtonProps extends Omit<
  ComponentProps<typeof Button>,
  'label' | 'onPress'
> {
  removal: Removal;
}

export function RemovalButton({ removal, ...buttonProps }: RemovalButtonProps) {
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, title, message, state, run } = removal;

  return (
    <>
      <Button
        variant="destructive"
        {...buttonProps}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming && !state.isSuccess}
        title={title}
        message={message}
        confirmLabel={label}
        isDestructive
        isLoading={state.isLoading}
        error={state.error ? getErrorMessage(state.error) : undefined}
        onConfirm={run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
