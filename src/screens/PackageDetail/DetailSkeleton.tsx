import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { radius, sizes, spacing } from '../../libs/theme';
import { DetailLayout } from './DetailLayout';

export function DetailSkeleton() {
  const { t } = useTranslation();

  return (
    <DetailLayout
      panelSize="summary"
      map={<Skeleton borderRadius={0} style={styles.map} />}
      footer={<Skeleton height={sizes.button} borderRadius={radius.pill} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('loading')}
        style={styles.lines}
      >
        <Skeleton width="40%" height={40} />
        <Skeleton width="80%" />
        <Skeleton height={60} borderRadius={radius.md} />
        <Skeleton width="60%" />
      </View>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  map: { height: '100%' },
  lines: { gap: spacing.md },
});
