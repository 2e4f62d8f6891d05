import type { PushSender } from '@kapsel/domain/notifications';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Gazetteer } from '../geocoding/gazetteer.types';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Everything that a handler uses from outside its own code. */
export interface ServerContext {
  /** The time at which the call or job started. */
  now: number;
  auth: Auth;
  firestore: Firestore;
  mailer: Mailer;
  pushGateway: PushSender;
  loadGazetteer(): Promise<Gazetteer>;
  getSignInCodeKey(): string;
}
