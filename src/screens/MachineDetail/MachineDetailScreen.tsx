import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useMachine } from '../../components/machines/useMachine';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useOpenDirections } from '../../components/useOpenDirections';
import type { RootScreenProps } from '../../navigation/routes.types';
import { MachineContent } from './MachineContent';
import { MachineSkeleton } from './MachineSkeleton';

export function MachineDetailScreen({
  navigation,
  route,
}: RootScreenProps<'MachineDetail'>) {
  const { machineId } = route.params;
  const { t } = useTranslation(['machines', 'navigation', 'common']);
  const openDirections = useOpenDirections();
  const { machine, error, retry } = useMachine(machineId);

  return (
    <Screen
      header={
        <Header
          title={t('detail.header')}
          onLeadingPress={navigation.goBack}
          actions={
            machine && (
              <IconButton
                icon="navigate-outline"
                label={t('navigation:directions')}
                onPress={() => openDirections(machine)}
              />
            )
          }
        />
      }
      footer={
        machine && (
          <Button
            label={t('detail.logReturn')}
            onPress={() => navigation.navigate('LogReturn', { machineId })}
          />
        )
      }
    >
      {machine && <OfflineBanner />}
      <AsyncContent
        data={machine}
        error={error}
        onRetry={retry}
        skeleton={<MachineSkeleton />}
      >
        {loadedMachine =>
          loadedMachine ? (
            <MachineContent machine={loadedMachine} />
          ) : (
            <EmptyState
              illustration="machine"
              title={t('detail.removedTitle')}
              message={t('detail.removedMessage')}
              primaryAction={{
                label: t('common:actions.back'),
                onPress: navigation.goBack,
              }}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}
