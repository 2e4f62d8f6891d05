import type { PackageListing } from '@kapsel/domain/packages';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../libs/i18n';
import { spacing, useHasLargeText } from '../../libs/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ContainerThumbnail } from '../ContainerThumbnail';
import { Touchable } from '../Touchable';

const NARROW_WINDOW_WIDTH = 360;

interface PackageCardProps {
  listing: PackageListing;
  title: string;
  subtitle: string;
  chip: ReactNode;
  /** A line that needs the user's attention. */
  alert?: string;
  /** Outside the pressable area, so that it can hold a button. */
  footer?: ReactNode;
  onPress: () => void;
}

/** The layout of a package in a list. */
export function PackageCard({
  listing,
  title,
  subtitle,
  chip,
  alert,
  footer,
  onPress,
}: PackageCardProps) {
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.row}>
        {!hasLargeText && (
          <ContainerThumbnail
            counts={listing.counts}
            size={isNarrow ? 44 : 68}
          />
        )}
        <View style={styles.texts}>
          <View style={styles.headline}>
            <AppText variant="heading" isTabular>
              {format.money(listing.estValue)}
            </AppText>
            {chip}
          </View>
          <AppText variant="subhead" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="footnote" tone="muted">
            {subtitle}
          </AppText>
          {alert ? (
            <AppText variant="footnoteStrong" tone="accent">
              {alert}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
