import {
  CONTAINER_CLASSES,
  type ContainerCounts,
} from '@kapsel/domain/containers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, useHasLargeText } from '../libs/theme';
import { AppText } from './AppText';
import { ContainerIcon } from './ContainerIcon';

const MIN_TILE_WIDTH = 84;

export function CountsSummary({ counts }: { counts: ContainerCounts }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const flexBasis = hasLargeText ? '100%' : MIN_TILE_WIDTH;

  return (
    <View style={styles.tiles}>
      {CONTAINER_CLASSES.map(key => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${t(`containers.${key}.name`)}: ${counts[key]}`}
          style={[styles.tile, { flexBasis, backgroundColor: colors.card }]}
        >
          <ContainerIcon containerClass={key} />
          <View style={hasLargeText && styles.line}>
            <AppText variant="bodyStrong" isTabular>
              {counts[key]}
            </AppText>
            <AppText variant="footnote" tone="muted">
              {t(`containers.${key}.shortName`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.md,
  },
});
