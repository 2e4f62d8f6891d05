import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../libs/theme';

interface PageHeadingProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
}

export function PageHeading({ picture, title, subtitle }: PageHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.picture}>{picture}</View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText tone="muted" align="center">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  picture: { marginBottom: spacing.md },
});
