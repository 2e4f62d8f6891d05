import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, useHasLargeText, useIsSmallWindow } from '../libs/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  primaryAction?: ButtonAction;
  secondaryAction?: ButtonAction;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  primaryAction,
  secondaryAction,
  children,
}: EmptyStateProps) {
  const isSmallWindow = useIsSmallWindow();
  const hasLargeText = useHasLargeText();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!(isSmallWindow && hasLargeText) && (
        <Illustration name={illustration} width={isSmallWindow ? 130 : 200} />
      )}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="subhead" tone="muted" align="center">
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {children}
        {primaryAction && <Button {...primaryAction} />}
        {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  actions: {
    width: '100%',
    maxWidth: 320,
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
