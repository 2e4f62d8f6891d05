import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { SubmitButton } from '../../../components/SubmitButton';
import { useErrorMessage } from '../../../libs/i18n';
import { SubScreen } from './SubScreen';
import { useCompletion } from './useCompletion';

interface EditorAction {
  label: string;
  successMessage: string;
  state: { error?: unknown; isLoading: boolean; isSuccess: boolean };
  run(): void;
}

interface RemovalAction extends EditorAction {
  title: string;
  message: string;
}

interface EditorScreenProps {
  title: string;
  isDirty: boolean;
  save: EditorAction;
  removal?: RemovalAction;
  children: ReactNode;
}

function RemovalButton({ label, title, message, state, run }: RemovalAction) {
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="destructive"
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

/** A form that closes once `save` or `removal` succeeds. */
export function EditorScreen({
  title,
  isDirty,
  save,
  removal,
  children,
}: EditorScreenProps) {
  const completedAction = [save, removal].find(
    action => action?.state.isSuccess,
  );
  useCompletion(completedAction?.successMessage ?? null);

  return (
    <SubScreen
      isScrollable
      title={title}
      footer={
        <SubmitButton
          label={save.label}
          error={save.state.error}
          isLoading={save.state.isLoading}
          onPress={() => save.run()}
        />
      }
    >
      {children}
      {removal && <RemovalButton {...removal} />}
      <DiscardGuard hasUnsavedInput={isDirty && !completedAction} />
    </SubScreen>
  );
}
