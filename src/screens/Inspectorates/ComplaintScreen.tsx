import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { useMachine } from '../../components/machines/useMachine';
import { Screen } from '../../components/Screen';
import { useSubscription } from '../../libs/hooks/useSubscription';
import type { RootScreenProps } from '../../navigation/routes.types';
import { subscribeToInspectorates } from '../../services/inspectorates.service';
import { ComplaintForm } from './ComplaintForm';

export function ComplaintScreen({
  navigation,
  route,
}: RootScreenProps<'Complaint'>) {
  const { t } = useTranslation('inspectorates');
  const { machine, ...machineState } = useMachine(route.params.machineId);
  const inspectorates = useSubscription(subscribeToInspectorates, []);
  const inspectorate = inspectorates.data?.find(
    ({ voivodeship }) => voivodeship === machine?.voivodeship,
  );
  const header = (
    <Header title={t('complaint.header')} onLeadingPress={navigation.goBack} />
  );

  function retryLoading() {
    machineState.retry();
    inspectorates.retry();
  }

  if (machine && inspectorate) {
    return (
      <ComplaintForm
        header={header}
        machine={machine}
        inspectorate={inspectorate}
      />
    );
  }
  return (
    <Screen header={header}>
      <AsyncContent
        data={machine === undefined ? undefined : inspectorates.data}
        error={inspectorates.error ?? machineState.error}
        onRetry={retryLoading}
      >
        {() => (
          <EmptyState
            illustration="mapSearch"
            title={t('complaint.noRecipientTitle')}
            message={t('complaint.noRecipientMessage')}
            primaryAction={{
              label: t('complaint.showAll'),
              onPress: () => navigation.replace('Inspectorates'),
            }}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
