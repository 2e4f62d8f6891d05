import { LegalScreen } from '../screens/Legal/LegalScreen';
import { CreateProfileScreen } from '../screens/SignIn/CreateProfileScreen';
import { LoadingProfileScreen } from '../screens/SignIn/LoadingProfileScreen';
import { VerifyCodeScreen } from '../screens/SignIn/VerifyCodeScreen';
import { WelcomeScreen } from '../screens/SignIn/WelcomeScreen';
import type { SessionState } from '../store/session.slice';
import { RootStack, STACK_SCREEN_OPTIONS } from './RootStack';

interface SignInNavigatorProps {
  sessionStatus: SessionState['status'];
}

export function SignInNavigator({ sessionStatus }: SignInNavigatorProps) {
  return (
    <RootStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      {sessionStatus === 'signedOut' && (
        <>
          <RootStack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
          <RootStack.Screen
            name="VerifyCode"
            getComponent={() => VerifyCodeScreen}
          />
        </>
      )}
      {sessionStatus === 'loadingProfile' && (
        <RootStack.Screen
          name="LoadingProfile"
          getComponent={() => LoadingProfileScreen}
        />
      )}
      {sessionStatus === 'needsProfile' && (
        <RootStack.Screen
          name="CreateProfile"
          getComponent={() => CreateProfileScreen}
        />
      )}
      <RootStack.Screen
        name="Legal"
        navigationKey={sessionStatus}
        getComponent={() => LegalScreen}
      />
    </RootStack.Navigator>
  );
}
