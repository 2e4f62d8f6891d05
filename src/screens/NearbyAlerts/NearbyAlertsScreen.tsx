import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useProfile } from '../../libs/hooks/useProfile';
import { useSubscription } from '../../libs/hooks/useSubscription';
import { radius, sizes, spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { subscribeToAlertSubscription } from '../../services/alerts.service';
import { AlertForm } from './AlertForm';

function AlertFormSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={sizes.touchTarget} borderRadius={radius.md} />
      <Skeleton height={234} borderRadius={radius.md} />
      <Skeleton width={100} />
      <Skeleton height={sizes.touchTarget} borderRadius={radius.pill} />
      <Skeleton width={140} />
      <Skeleton height={sizes.touchTarget} borderRadius={radius.pill} />
    </SkeletonGroup>
  );
}

export function NearbyAlertsScreen({
  navigation,
}: RootScreenProps<'NearbyAlerts'>) {
  const { t } = useTranslation('alerts');
  const { id: userId } = useProfile();
  const { data, error, retry } = useSubscription(subscribeToAlertSubscription, [
    userId,
  ]);
  const header = (
    <Header title={t('title')} onLeadingPress={navigation.goBack} />
  );

  if (data === undefined) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <AlertFormSkeleton />
        )}
      </Screen>
    );
  }
  return <AlertForm header={header} subscription={data} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
});
