import type { Machine } from '@kapsel/domain/machines';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../libs/i18n';
import { spacing, useHasLargeText } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { MachinePin } from './MachinePin';
import { MachineStatusChip } from './MachineStatusChip';

interface MachineRowProps {
  machine: Machine;
  now: number;
  distanceMeters?: number | null;
  onPress(): void;
}

export function MachineRow({
  machine,
  now,
  distanceMeters = null,
  onPress,
}: MachineRowProps) {
  const { t } = useTranslation('machines');
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { statusUpdatedAt } = machine;

  return (
    <Card onPress={onPress} style={styles.card}>
      {!hasLargeText && <MachinePin machine={machine} now={now} />}
      <View style={styles.texts}>
        <View style={styles.headline}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {machine.name}
          </AppText>
          <MachineStatusChip machine={machine} now={now} />
        </View>
        <AppText variant="subhead" numberOfLines={2}>
          {machine.address}
        </AppText>
        <AppText variant="footnote" tone="muted">
          {joinTextParts(
            distanceMeters === null ? null : format.distance(distanceMeters),
            t(`kind.${machine.kind}`),
            statusUpdatedAt === null ? null : format.age(statusUpdatedAt, now),
          )}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
