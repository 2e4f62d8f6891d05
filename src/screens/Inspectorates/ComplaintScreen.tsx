import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../components/AsyncContent';
import { Header } from '../../components/Header';
import { NoInspectorates } from '../../components/inspectorates/NoInspectorates';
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
  const { machine } = useMachine(route.params.machineId);
  const { data, error, retry } = useSubscription(subscribeToInspectorates, []);
  const inspectorate = data?.find(
    ({ voivodeship }) => voivodeship === machine?.voivodeship,
  );
  const header = (
    <Header title={t('complaint.header')} onLeadingPress={navigation.goBack} />
  );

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
        data={machine === undefined ? undefined : data}
        error={error}
        onRetry={retry}
      >
        {() => <NoInspectorates onBack={navigation.goBack} />}
      </AsyncContent>
    </Screen>
  );
}
