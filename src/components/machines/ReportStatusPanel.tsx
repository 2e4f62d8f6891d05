import { REPORT_STATUSES } from '@kapsel/domain/machines';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../device/icons/icons.types';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useErrorMessage, useFormat } from '../../libs/i18n';
import {
  getToneColors,
  radius,
  spacing,
  useHasLargeText,
  useTheme,
} from '../../libs/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { STATUS_APPEARANCE } from './machineAppearance';
import { useReportStatus } from './useReportStatus';

const REPORT_ICONS = {
  working: 'checkmark-circle-outline',
  full: 'file-tray-full-outline',
  out_of_order: 'close-circle-outline',
} satisfies Record<string, IconName>;

interface ReportStatusPanelProps {
  machineId: string;
  /** Called when the report became the machine's status. */
  onAccepted?(): void;
}

export function ReportStatusPanel({
  machineId,
  onAccepted,
}: ReportStatusPanelProps) {
  const { t } = useTranslation(['machines', 'common']);
  const { colors } = useTheme();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();
  const { reportStatus, error, pendingStatus, majorityStatus, cooldownMs } =
    useReportStatus(machineId, onAccepted);

  return (
    <View style={styles.panel}>
      <View style={[styles.buttons, !hasLargeText && styles.row]}>
        {REPORT_STATUSES.map(status => {
          const label = t(`status.${status}`);
          const { tone } = STATUS_APPEARANCE[status];
          const color = getToneColors(colors, tone).foreground;
          return (
            <Touchable
              key={status}
              aria-label={t('report.buttonLabel', { status: label })}
              disabled={!isOnline || cooldownMs > 0}
              isBusy={pendingStatus !== undefined}
              onPress={() => reportStatus(status)}
              style={[
                styles.button,
                hasLargeText ? styles.wideButton : styles.tile,
                { backgroundColor: colors.card },
              ]}
            >
              {pendingStatus === status ? (
                <ActivityIndicator color={color} style={styles.indicator} />
              ) : (
                <Icon name={REPORT_ICONS[status]} size={26} color={color} />
              )}
              <AppText
                variant="subheadStrong"
                align="center"
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {majorityStatus && (
        <Notice
          message={t('report.outvoted', {
            status: t(`status.${majorityStatus}`),
          })}
        />
      )}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {(!isOnline || cooldownMs > 0) && (
        <AppText variant="footnote" tone="muted">
          {isOnline
            ? t('report.cooldown', { duration: format.duration(cooldownMs) })
            : t('common:offline.actionUnavailable')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  button: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.md,
  },
  tile: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  wideButton: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
  indicator: { height: 26 },
});
