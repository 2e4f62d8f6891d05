import { Button, type ButtonProps } from '../../components/Button';
import { ActionRunner } from './ActionRunner';
import type { PackageAction } from './usePackageActions';

interface ActionButtonProps extends Pick<
  ButtonProps,
  'variant' | 'size' | 'style'
> {
  action: PackageAction;
}

export function ActionButton({ action, ...buttonProps }: ActionButtonProps) {
  return (
    <ActionRunner action={action}>
      {(startAction, isRunning) => (
        <Button
          {...buttonProps}
          label={action.label}
          icon={action.icon}
          isLoading={isRunning}
          onPress={startAction}
        />
      )}
    </ActionRunner>
  );
}
