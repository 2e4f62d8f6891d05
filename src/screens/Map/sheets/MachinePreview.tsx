import { getDistanceMeters } from '@kapsel/domain/geo';
import type { Machine } from '@kapsel/domain/machines';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Icon } from '../../../components/Icon';
import { MachineStatusChip } from '../../../components/machines/MachineStatusChip';
import { ReportStatusSheet } from '../../../components/machines/ReportStatusSheet';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { useOpenDirections } from '../../../components/useOpenDirections';
import { useIsOnline } from '../../../libs/hooks/useIsOnline';
import { useFormat } from '../../../libs/i18n';
import { spacing, useTheme } from '../../../libs/theme';
import { joinTextParts } from '../../../libs/utils/text.utils';
import { useAppSelector } from '../../../store/hooks';
import { selectPosition } from '../../../store/location.slice';
import { MachineStatusNote } from './MachineStatusNote';

interface MachinePreviewProps {
  machine: Machine;
  now: number;
}

function MachineSummary({ machine, now }: MachinePreviewProps) {
  const { t } = useTranslation(['map', 'machines']);
  const { colors } = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const position = useAppSelector(selectPosition);

  return (
    <Touchable
      accessibilityHint={t('openDetails')}
      onPress={() =>
        navigation.navigate('MachineDetail', { machineId: machine.id })
      }
      style={styles.summary}
    >
      <View style={styles.headline}>
        <AppText variant="title" numberOfLines={2} style={styles.name}>
          {machine.name}
        </AppText>
        <MachineStatusChip machine={machine} now={now} />
      </View>
      <View style={styles.details}>
        <AppText
          variant="subhead"
          tone="muted"
          numberOfLines={3}
          style={styles.detailsText}
        >
          {joinTextParts(
            machine.address,
            position && format.distance(getDistanceMeters(position, machine)),
            machine.openingNotes || t(`machines:kind.${machine.kind}`),
          )}
        </AppText>
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      </View>
    </Touchable>
  );
}

export function MachinePreview({ machine, now }: MachinePreviewProps) {
  const { t } = useTranslation(['map', 'navigation']);
  const isOnline = useIsOnline();
  const openDirections = useOpenDirections();
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      <MachineSummary machine={machine} now={now} />
      <MachineStatusNote machine={machine} now={now} />
      {!isOnline && (
        <Notice tone="warning" message={t('machines.reportOffline')} />
      )}
      <ButtonRow>
        <Button
          label={t('machines.report')}
          isDisabled={!isOnline}
          onPress={() => setIsReporting(true)}
        />
        <Button
          label={t('navigation:directions')}
          variant="secondary"
          icon="navigate-outline"
          onPress={() => openDirections(machine)}
        />
      </ButtonRow>
      <ReportStatusSheet
        machine={machine}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detailsText: { flex: 1 },
});
