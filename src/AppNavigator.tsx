import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useDevice } from './device/DeviceContext';
import { useConnectivityTracking } from './libs/hooks/useConnectivityTracking';
import { ProfileContext } from './libs/hooks/useProfile';
import { useSession } from './libs/hooks/useSession';
import { useTheme } from './libs/theme';
import { AccountSync } from './navigation/AccountSync';
import { DeepLinkOpener } from './navigation/DeepLinkOpener';
import { OnboardingOpener } from './navigation/OnboardingOpener';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignInNavigator } from './navigation/SignInNavigator';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { usePendingDeepLink } from './navigation/usePendingDeepLink';
import { usePendingOnboarding } from './navigation/usePendingOnboarding';

export function AppNavigator() {
  const { splashScreen } = useDevice();
  const { colorScheme } = useTheme();
  const navigationTheme = useNavigationTheme();
  const session = useSession();
  const { pendingLink, clearPendingLink } = usePendingDeepLink();
  const onboarding = usePendingOnboarding(session.status);
  useConnectivityTracking();

  if (session.status === 'restoring') {
    return null;
  }
  const profile = session.status === 'signedIn' ? session.profile : null;

  return (
    <NavigationContainer
      // One account's navigation history must not reach the next.
      key={profile?.id}
      theme={navigationTheme}
      onReady={splashScreen.hide}
    >
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {profile ? (
        <ProfileContext value={profile}>
          <SignedInNavigator />
          <AccountSync />
          <DeepLinkOpener link={pendingLink} onOpened={clearPendingLink} />
          <OnboardingOpener {...onboarding} />
        </ProfileContext>
      ) : (
        <SignInNavigator sessionStatus={session.status} />
      )}
    </NavigationContainer>
  );
}
