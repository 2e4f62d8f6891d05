import type { BusinessReport } from '@kapsel/domain/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { radius, spacing } from '../../libs/theme';
import { ReportFigures } from './ReportFigures';

interface ReportContentProps {
  report: BusinessReport;
  onPost(): void;
}

export function ReportContent({ report, onPost }: ReportContentProps) {
  const { t } = useTranslation('report');
  const { pickupCount, pendingPickupCount } = report;
  const pendingNotice = pendingPickupCount > 0 && (
    <Notice message={t('pendingPickups', { count: pendingPickupCount })} />
  );

  if (pickupCount === 0) {
    return (
      <EmptyState
        illustration="report"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        secondaryAction={{ label: t('post'), onPress: onPost }}
      >
        {pendingNotice}
      </EmptyState>
    );
  }
  return (
    <View style={styles.content}>
      <ReportFigures report={report} />
      {pendingNotice}
    </View>
  );
}

export function ReportSkeleton() {
  return (
    <SkeletonGroup style={styles.content}>
      <Skeleton height={230} borderRadius={radius.md} />
      <Skeleton height={72} borderRadius={radius.md} />
      <Skeleton height={120} borderRadius={radius.md} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
