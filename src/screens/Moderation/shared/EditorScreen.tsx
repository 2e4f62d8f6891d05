import type { ReactNode } from 'react';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { SubmitButton } from '../../../components/SubmitButton';
import { useCompletion } from '../../../components/useCompletion';
import {
  type MutationState,
  type Removal,
  RemovalButton,
} from './RemovalButton';
import { SubScreen } from './SubScreen';

interface EditorAction {
  label: string;
  successMessage: string;
  state: MutationState;
  run(): void;
}

interface EditorScreenProps {
  title: string;
  isDirty: boolean;
  save: EditorAction;
  removal?: EditorAction & Removal;
  children: ReactNode;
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
      {removal && <RemovalButton removal={removal} />}
      <DiscardGuard hasUnsavedInput={isDirty && !completedAction} />
    </SubScreen>
  );
}
