import { useIsOnline } from '../libs/hooks/useIsOnline';
import { Button } from './Button';
import { SubmitNotice } from './SubmitNotice';

interface SubmitButtonProps {
  label: string;
  /** The failure of the last attempt. */
  error: unknown;
  isLoading: boolean;
  variant?: 'primary' | 'danger';
  onPress(): void;
}

/** A form's primary button, with the reason when it failed or cannot be used offline. */
export function SubmitButton({ error, ...buttonProps }: SubmitButtonProps) {
  const isOnline = useIsOnline();

  return (
    <>
      <SubmitNotice error={error} />
      <Button {...buttonProps} isDisabled={!isOnline} />
    </>
  );
}
