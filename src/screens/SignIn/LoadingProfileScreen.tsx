import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useErrorMessage } from '../../libs/i18n';
import { spacing, useTheme } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfileFailure } from '../../store/session.slice';
import { signOut } from '../../store/session.thunks';

/** Shown between a sign-in and the first reply about the profile. */
export function LoadingProfileScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const profileFailure = useAppSelector(selectProfileFailure);
  const failure = useIsOnline() ? profileFailure : { code: 'offline' };

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        failure && (
          <>
            <Notice tone="warning" message={getErrorMessage(failure)} />
            <Button
              variant="secondary"
              label={t('profile.signInAgain')}
              onPress={() => dispatch(signOut())}
            />
          </>
        )
      }
    >
      <Logo size={56} hasWordmark />
      {!failure && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.accent}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
