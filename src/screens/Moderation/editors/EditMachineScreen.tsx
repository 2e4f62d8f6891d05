import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Machine,
  type MachineForm,
  machineFormSchema,
} from '@kapsel/domain/machines';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MachineFields } from '../../../components/machines/MachineFields';
import {
  useRemoveMachineMutation,
  useSaveMachineMutation,
} from '../../../store/moderation.api';
import type { ModerationScreenProps } from '../moderationRoutes.types';
import { EditorScreen } from '../shared/EditorScreen';

function toMachineForm(machine: Machine): MachineForm {
  const { name, lat, lng, address, kind, openingNotes, acceptedClasses } =
    machine;
  const coordinates = { lat, lng };
  return { name, coordinates, address, kind, openingNotes, acceptedClasses };
}

export function EditMachineScreen({
  route,
}: ModerationScreenProps<'EditMachine'>) {
  const { machine } = route.params;
  const machineId = machine.id;
  const { t } = useTranslation(['moderation', 'common']);
  const [saveMachine, saving] = useSaveMachineMutation();
  const [removeMachine, removal] = useRemoveMachineMutation();
  const form = useForm<MachineForm>({
    resolver: zodResolver(machineFormSchema),
    defaultValues: toMachineForm(machine),
  });

  return (
    <EditorScreen
      title={t('machines.editHeader')}
      isDirty={form.formState.isDirty}
      save={{
        label: t('common:actions.save'),
        successMessage: t('saved'),
        state: saving,
        run: form.handleSubmit(values =>
          saveMachine({ machineId, form: values }),
        ),
      }}
      removal={{
        label: t('machines.remove'),
        title: t('machines.removeTitle'),
        message: t('machines.removeMessage'),
        successMessage: t('machines.removed'),
        state: removal,
        run: () => removeMachine({ machineId }),
      }}
    >
      <MachineFields form={form} />
    </EditorScreen>
  );
}
