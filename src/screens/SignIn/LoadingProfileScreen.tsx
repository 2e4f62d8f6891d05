import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { spacing, useTheme } from '../../libs/theme';
import { useAppSelector } from '../../store/hooks';
import { selectProfileFailure } from '../../store/session.slice';
import { useRestartSignIn } from './useRestartSignIn';

/** Shown between a sign-in and the first reply about the profile. */
export function LoadingProfileScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const restartSignIn = useRestartSignIn();
  const isOnline = useIsOnline();
  const failure = useAppSelector(selectProfileFailure);

  if (!isOnline) {
    return (
      <Screen>
        <EmptyState
          illustration="offline"
          title={t('common:offline.title')}
          message={t('profile.waitingForNetwork')}
          secondaryAction={{
            label: t('profile.useAnotherEmail'),
            onPress: restartSignIn,
          }}
        />
      </Screen>
    );
  }
  if (failure) {
    return (
      <Screen>
        <EmptyState
          illustration="error"
          title={t('common:loadFailed')}
          message={t('profile.loadFailed')}
          primaryAction={{
            label: t('profile.signInAgain'),
            onPress: restartSignIn,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen contentStyle={styles.content}>
      <Logo size={56} hasWordmark />
      <ActivityIndicator
        aria-label={t('common:loading')}
        color={colors.accent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
