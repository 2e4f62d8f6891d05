import { FUNCTIONS_REGION } from '@kapsel/domain/common';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

/** The Firebase clients. They share one app, so the rules see the signed-in user. */
export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface BackendOptions {
  options: FirebaseOptions;
  persistence: Persistence;
  appName?: string;
}

export function createBackend({
  options,
  persistence,
  appName,
}: BackendOptions): Backend {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
