import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { spacing } from '../libs/theme';

interface StepHeadingProps {
  title: string;
  subtitle: string;
}

export function StepHeading({ title, subtitle }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="subhead" tone="muted">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.sm },
});
