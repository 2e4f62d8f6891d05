import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing, useHasLargeText, useIsSmallWindow } from '../../libs/theme';

const COMPACT_PICTURE_SCALE = 0.45;

interface PageHeadingProps {
  renderPicture(scale: number): ReactNode;
  title: string;
  subtitle: string;
}

export function PageHeading({
  renderPicture,
  title,
  subtitle,
}: PageHeadingProps) {
  const isSmallWindow = useIsSmallWindow();
  const hasLargeText = useHasLargeText();
  const isCompact = isSmallWindow || hasLargeText;

  return (
    <View style={styles.heading}>
      <View style={!isCompact && styles.picture}>
        {renderPicture(isCompact ? COMPACT_PICTURE_SCALE : 1)}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'subhead' : 'body'}
        tone="muted"
        align="center"
      >
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  picture: { marginBottom: spacing.md },
});
