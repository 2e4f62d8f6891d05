import { getMachineStatus, type Machine } from '@kapsel/domain/machines';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { getMachineAppearance } from '../../components/machines/machineAppearance';
import { useMachineStatusLabel } from '../../components/machines/useMachineStatusLabel';
import { useFormat } from '../../libs/i18n';
import {
  getToneColors,
  radius,
  spacing,
  useTheme,
  useHasLargeText,
} from '../../libs/theme';

interface MachineStatusCardProps {
  machine: Machine;
  now: number;
}

export function MachineStatusCard({ machine, now }: MachineStatusCardProps) {
  const { t } = useTranslation('machines');
  const { colors } = useTheme();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const getStatusLabel = useMachineStatusLabel();
  const { tone, icon } = getMachineAppearance(machine, now);
  const { foreground } = getToneColors(colors, tone);
  const { statusUpdatedAt, confirmationCount } = machine;
  const isConfirmed = getMachineStatus(machine, now).status === machine.status;

  return (
    <Card tone={tone} style={styles.card}>
      {!hasLargeText && (
        <View style={[styles.badge, { backgroundColor: foreground }]}>
          <Icon name={icon} color={colors.background} />
        </View>
      )}
      <View
        accessible
        aria-live="polite"
        testID="machine-status"
        style={styles.texts}
      >
        <AppText variant="heading" color={foreground}>
          {getStatusLabel(machine, now)}
        </AppText>
        <AppText variant="subhead">
          {statusUpdatedAt === null
            ? t('detail.noReports')
            : t('detail.lastReport', { age: format.age(statusUpdatedAt, now) })}
        </AppText>
        {isConfirmed && confirmationCount > 0 && (
          <AppText variant="footnote">
            {t('detail.confirmations', { count: confirmationCount })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  texts: { flex: 1 },
});
