import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createInboxPushGateway } from '../notifications/inboxPushGateway';
import type { ServerContext } from './serverContext';
import { mailFrom, signInCodeKey, smtpUrl } from './settings';
import { createSmtpMailer } from './smtpMailer';

const APP_NAME = 'kapsel';

export function createServerContext(): ServerContext {
  const app =
    getApps().find(({ name }) => name === APP_NAME) ??
    initializeApp(undefined, APP_NAME);
  const firestore = getFirestore(app);
  const now = Date.now();
  return {
    now,
    auth: getAuth(app),
    firestore,
    mailer: createSmtpMailer(() => ({
      url: smtpUrl.value(),
      from: mailFrom.value(),
    })),
    pushGateway: createInboxPushGateway(firestore, now),
    async loadGazetteer() {
      const { loadGazetteer } = await import('../geocoding/loadGazetteer');
      return loadGazetteer();
    },
    getSignInCodeKey: () => signInCodeKey.value(),
  };
}
