import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlagSheet } from '../../components/flags/FlagSheet';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { STATUS_APPEARANCE } from '../../components/machines/machineAppearance';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { useSubscription } from '../../libs/hooks/useSubscription';
import { useErrorMessage, useFormat } from '../../libs/i18n';
import { getToneColors, spacing, useTheme } from '../../libs/theme';
import { subscribeToRecentReports } from '../../services/machines.service';

interface RecentReportsProps {
  machineId: string;
  now: number;
}

export function RecentReports({ machineId, now }: RecentReportsProps) {
  const { t } = useTranslation(['machines', 'flags', 'common']);
  const { colors } = useTheme();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const {
    data: reports,
    error,
    retry,
  } = useSubscription(subscribeToRecentReports, [machineId]);
  const [flaggedReportId, setFlaggedReportId] = useState<string | null>(null);

  if (error?.code === 'offline' || reports?.length === 0) {
    return null;
  }
  if (error) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={{ label: t('common:actions.retry'), onPress: retry }}
      />
    );
  }
  if (!reports) {
    return <Skeleton height={80} />;
  }

  return (
    <View>
      <SectionTitle title={t('detail.recentReports')} />
      {reports.map(({ id, status, createdAt }) => {
        const { tone, icon } = STATUS_APPEARANCE[status];
        const { foreground } = getToneColors(colors, tone);
        const statusLabel = t(`status.${status}`);
        const time = format.dayTime(createdAt, now);
        return (
          <ListRow
            key={id}
            leading={<Icon name={icon} size={18} color={foreground} />}
            title={statusLabel}
            value={time}
            trailing={
              <IconButton
                icon="flag-outline"
                label={t('flags:flagReport', { status: statusLabel, time })}
                color={colors.textMuted}
                onPress={() => setFlaggedReportId(id)}
                style={styles.flagButton}
              />
            }
          />
        );
      })}
      {flaggedReportId && (
        <FlagSheet
          isOpen
          target={{ type: 'machine_report', id: flaggedReportId }}
          onClose={() => setFlaggedReportId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flagButton: { margin: -spacing.sm },
});
