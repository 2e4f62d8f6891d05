import { getId } from '../data/scenarioIds';
import type { Scenario } from '../scenario.types';
import {
  answerCallable,
  captureScreen,
  failCallable,
  fillField,
  goBack,
  goOffline,
  pressControl,
  rewriteFirestoreRequests,
  stallFirestore,
  updateSettings,
  waitForText,
} from '../steps';

export const SIGN_IN_SCENARIOS: Record<string, Scenario> = {
  signIn: {
    account: null,
    steps: [
      captureScreen('welcome'),
      pressControl('auth.welcome.terms'),
      captureScreen('terms'),
      goBack,
      pressControl('auth.welcome.privacy'),
      captureScreen('privacy'),
      goBack,
      pressControl('auth.welcome.sendCode'),
      captureScreen('welcome', 'invalid'),
      fillField(
        'auth.welcome.email',
        'konstancja.brzeczyszczykiewicz@example.com',
      ),
      failCallable('requestSignInCode', 'mail_failed'),
      pressControl('auth.welcome.sendCode'),
      captureScreen('welcome', 'error'),
      answerCallable('requestSignInCode', { challengeId: 'challenge' }),
      pressControl('auth.welcome.tryAgain'),
      captureScreen('verifyCode'),
      failCallable('verifySignInCode', 'code_invalid'),
      fillField('auth.code.label', '123456'),
      captureScreen('verifyCode', 'error'),
    ],
  },
  createProfile: {
    account: null,
    settings: { login: getId('unregistered') },
    steps: [
      waitForText('auth.profile.title'),
      captureScreen('createProfile'),
      pressControl('auth.profile.business', 'radio'),
      pressControl('auth.profile.submit'),
      captureScreen('createProfile', 'invalid'),
      pressControl('auth.profile.private', 'radio'),
      fillField('auth.profile.displayName', 'Ola'),
      failCallable('createProfile'),
      pressControl('auth.profile.submit'),
      captureScreen('createProfile', 'error'),
      goOffline,
      captureScreen('createProfile', 'offline'),
    ],
  },
  offlineSignIn: {
    account: null,
    settings: { login: getId('unregistered'), network: 'offline' },
    steps: [
      captureScreen('loadingProfile', 'offline'),
      stallFirestore,
      updateSettings({ network: 'online' }),
      captureScreen('loadingProfile', 'loading'),
    ],
  },
  failedSignIn: {
    account: null,
    settings: { login: getId('unregistered'), network: 'offline' },
    steps: [
      waitForText('auth.profile.waitingForNetwork'),
      // The security rules refuse a read of another user's profile.
      rewriteFirestoreRequests('/users/', '/users/other-'),
      updateSettings({ network: 'online' }),
      waitForText('common.loadFailed'),
      captureScreen('loadingProfile', 'error'),
    ],
  },
};
