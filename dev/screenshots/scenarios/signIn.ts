import { getId } from '../data/scenarioIds';
import type { Scenario } from '../scenario.types';
import {
  answerCallable,
  capture,
  failCallable,
  fill,
  goBack,
  press,
  waitForText,
} from '../steps';

export const SIGN_IN_SCENARIOS: Record<string, Scenario> = {
  signIn: {
    account: null,
    steps: [
      capture('welcome'),
      press('auth.welcome.terms'),
      capture('terms'),
      goBack,
      press('auth.welcome.privacy'),
      capture('privacy'),
      goBack,
      press('auth.welcome.sendCode'),
      capture('welcome', 'invalid'),
      fill('auth.welcome.email', 'konstancja.brzeczyszczykiewicz@example.com'),
      failCallable('requestSignInCode', 'mail_failed'),
      press('auth.welcome.sendCode'),
      capture('welcome', 'error'),
      answerCallable('requestSignInCode', { challengeId: 'challenge' }),
      press('auth.welcome.tryAgain'),
      capture('verifyCode'),
      failCallable('verifySignInCode', 'code_invalid'),
      fill('auth.code.label', '123456'),
      capture('verifyCode', 'error'),
    ],
  },
  createProfile: {
    account: null,
    settings: { login: getId('unregistered') },
    steps: [
      waitForText('auth.profile.title'),
      capture('createProfile'),
      press('auth.profile.business', 'radio'),
      press('auth.profile.submit'),
      capture('createProfile', 'invalid'),
    ],
  },
  offlineSignIn: {
    account: null,
    settings: { login: getId('unregistered'), network: 'offline' },
    steps: [capture('loadingProfile', 'offline')],
  },
};
