import type { Machine } from '@kapsel/domain/machines';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { radius } from '../../libs/theme';
import type { LayerQuery } from '../../store/map/useLayerQuery';

/** Replaces the last leg of a route that has no machine. */
export function MachineSearchStatus({ query }: { query: LayerQuery<Machine> }) {
  const { t } = useTranslation(['route', 'common']);
  const navigation = useNavigation();

  if (query.isLoading) {
    return <Skeleton height={76} borderRadius={radius.md} />;
  }
  if (query.failure?.code === 'offline') {
    return <Notice tone="neutral" message={t('machinesOffline')} />;
  }
  if (query.failure) {
    return (
      <Notice
        tone="error"
        message={t('machinesFailed')}
        action={{ label: t('common:actions.retry'), onPress: query.retry }}
      />
    );
  }
  return (
    <Notice
      message={t('noMachine')}
      action={{
        label: t('browseMachines'),
        onPress: () =>
          navigation.navigate(
            'Tabs',
            { screen: 'Map', params: { layer: 'machines' } },
            { pop: true },
          ),
      }}
    />
  );
}
