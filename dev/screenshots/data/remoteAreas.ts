import { TZDate } from '@date-fns/tz';
import { DEFAULT_ALERT_SETTINGS } from '@kapsel/domain/alerts';
import { HOUR_MS, SERVICE_TIME_ZONE } from '@kapsel/domain/common';
import { QUERY_LIMIT } from '@kapsel/domain/mapQuery';
import { saveAlertSubscriptionCallable } from '../../../functions/src/alerts/saveAlertSubscription';
import { getMachinesRef } from '../../../functions/src/machines/machineCollections';
import { getProfileRef } from '../../../functions/src/runtime/collections';
import { buildMachine } from '../../../test/factories/buildMachine';
import { seedPackage } from '../../seed/packages.seed';
import { callAt, getContextAt } from '../../seed/seedContext';
import { getId } from './scenarioIds';

/** Białystok, which has no machine within the widest search radius. */
export const REMOTE_POINT = { lat: 53.1325, lng: 23.1688 };
/** Szczecin, which no other scenario's map or list shows. */
export const DENSE_POINT = { lat: 53.4285, lng: 14.5528 };

function getStartMinuteOfHour(time: number): number {
  return new TZDate(time, SERVICE_TIME_ZONE).getHours() * 60;
}

/** A reservation whose pickup hours have ended for the day. */
export function createRemoteReservation(now: number): Promise<void> {
  return seedPackage(
    {
      id: getId('remote'),
      giverId: getId('dormitory'),
      at: [REMOTE_POINT.lat + 0.003, REMOTE_POINT.lng],
      containers: [16, 10, 0],
      note: 'Worek przy portierni',
      postedHoursAgo: 3,
      reserved: { collectorId: getId('remoteCollector'), hoursAgo: 1.5 },
      pickupHours: {
        fromMinute: getStartMinuteOfHour(now - 3 * HOUR_MS),
        toMinute: getStartMinuteOfHour(now),
      },
    },
    now,
  );
}

export async function createMutedAlerts(now: number): Promise<void> {
  const userId = getId('remoteCollector');
  await callAt(now, userId, saveAlertSubscriptionCallable, {
    ...DEFAULT_ALERT_SETTINGS,
    center: REMOTE_POINT,
  });
  await getProfileRef(getContextAt(now).firestore, userId).update({
    mutedNotificationKinds: ['nearby_package'],
  });
}

/** Fills one map cell to the query limit. This is slow, so only its scenario calls it. */
export async function createDenseMachines(): Promise<void> {
  const { firestore } = getContextAt(Date.now());
  const batch = firestore.batch();
  for (let index = 0; index < QUERY_LIMIT; index++) {
    const machine = buildMachine({
      ...DENSE_POINT,
      id: getId(`dense${index}`),
    });
    batch.set(getMachinesRef(firestore).doc(machine.id), machine);
  }
  await batch.commit();
}

export async function removeDenseMachines(now: number): Promise<void> {
  const { firestore } = getContextAt(now);
  const machines = await getMachinesRef(firestore)
    .where('lat', '==', DENSE_POINT.lat)
    .get();
  const batch = firestore.batch();
  machines.forEach(machine => batch.delete(machine.ref));
  await batch.commit();
}
