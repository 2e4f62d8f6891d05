import {
  type Machine,
  type MachineCooldown,
  machineCooldownSchema,
  type MachineReport,
  machineReportSchema,
  machineSchema,
} from '@kapsel/domain/machines';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type { Backend } from './backend.service';
import {
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from './subscription.service';

const RECENT_REPORT_COUNT = 10;

export function subscribeToMachine(
  { firestore }: Backend,
  machineId: string,
  observer: Observer<Machine | null>,
): Unsubscribe {
  return subscribeToDocument(
    doc(firestore, 'machines', machineId),
    machineSchema,
    observer,
  );
}

export function subscribeToRecentReports(
  { firestore }: Backend,
  machineId: string,
  observer: Observer<MachineReport[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'machineReports'),
      where('machineId', '==', machineId),
      where('hidden', '==', false),
      orderBy('createdAt', 'desc'),
      limit(RECENT_REPORT_COUNT),
    ),
    machineReportSchema,
    observer,
  );
}

export function subscribeToCooldown(
  { firestore }: Backend,
  userId: string,
  machineId: string,
  observer: Observer<MachineCooldown | null>,
): Unsubscribe {
  return subscribeToDocument(
    doc(firestore, 'users', userId, 'machineCooldowns', machineId),
    machineCooldownSchema,
    observer,
  );
}
