import type { Machine } from '@kapsel/domain/machines';
import type { LoggedAction } from '@kapsel/domain/moderation';
import type { Firestore } from 'firebase-admin/firestore';
import { type Expiring, getCollection } from '../runtime/collections';

/** It holds ids and no names, so that deleting an account only clears an id. */
export interface LogEntry
  extends Omit<LoggedAction, 'moderator' | 'subject'>, Expiring {
  moderatorId: string | null;
  subjectId: string | null;
  /** The id of the package, report, product, inspectorate or machine. */
  targetId: string | null;
}

export function getModerationLogRef(firestore: Firestore) {
  return getCollection<LogEntry>(firestore, 'moderationLog');
}

/** A tombstone, which keeps an import from bringing a removed machine back. */
interface MachineRemoval extends Pick<Machine, 'name' | 'lat' | 'lng'> {
  removedAt: number;
}

export function getMachineRemovalsRef(firestore: Firestore) {
  return getCollection<MachineRemoval>(firestore, 'machineRemovals');
}
