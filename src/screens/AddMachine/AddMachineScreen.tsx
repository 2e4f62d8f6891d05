import { zodResolver } from '@hookform/resolvers/zod';
import { type MachineForm, machineFormSchema } from '@kapsel/domain/machines';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Header } from '../../components/Header';
import { MachineFields } from '../../components/machines/MachineFields';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useToast } from '../../components/ToastContext';
import { useDocumentId } from '../../libs/hooks/useDocumentId';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useAddMachineMutation } from '../../store/machines.api';
import { DuplicateSheet } from './DuplicateSheet';

export function AddMachineScreen({
  navigation,
}: RootScreenProps<'AddMachine'>) {
  const { t } = useTranslation('machines');
  const showToast = useToast();
  const machineId = useDocumentId();
  const [addMachine, { data, error, isLoading, reset }] =
    useAddMachineMutation();
  const [machineIdToOpen, setMachineIdToOpen] = useState<string | null>(null);
  const form = useForm<MachineForm>({
    resolver: zodResolver(machineFormSchema),
    defaultValues: {
      name: '',
      address: null,
      kind: 'rvm',
      openingNotes: '',
      acceptedClasses: null,
    },
  });
  const { dirtyFields } = form.formState;
  const hasTypedText = Boolean(dirtyFields.name || dirtyFields.openingNotes);

  useEffect(() => {
    if (machineIdToOpen) {
      navigation.replace('MachineDetail', { machineId: machineIdToOpen });
    }
  }, [machineIdToOpen, navigation]);

  function submitForm(isDistinct: boolean) {
    return form.handleSubmit(async values => {
      const result = await addMachine({ machineId, form: values, isDistinct });
      if (result.data?.outcome === 'created') {
        showToast(t('add.added'));
        setMachineIdToOpen(machineId);
      }
    })();
  }

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('add.header')}
          leading="close"
          onLeadingPress={navigation.goBack}
        />
      }
      footer={
        <SubmitButton
          label={t('add.submit')}
          error={error}
          isLoading={isLoading}
          onPress={() => submitForm(false)}
        />
      }
    >
      <MachineFields form={form} />
      {data?.outcome === 'possible_duplicate' && !machineIdToOpen && (
        <DuplicateSheet
          machines={data.nearbyMachines}
          onSelect={setMachineIdToOpen}
          onAddAnyway={() => submitForm(true)}
          onClose={reset}
        />
      )}
      <DiscardGuard hasUnsavedInput={hasTypedText && !machineIdToOpen} />
    </Screen>
  );
}
