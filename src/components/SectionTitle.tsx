import { StyleSheet, View } from 'react-native';
import { spacing } from '../libs/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface SectionTitleProps {
  title: string;
  detail?: string;
  action?: ButtonAction;
}

export function SectionTitle({ title, detail, action }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="footnote" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} variant="accent" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    flexShrink: 1,
    columnGap: 6,
  },
  title: { flexShrink: 1 },
  // The touch target overflows the row, so that an action adds no height.
  action: { paddingHorizontal: 0, marginVertical: -11 },
});
