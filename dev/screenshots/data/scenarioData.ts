import { DEFAULT_ALERT_SETTINGS } from '@kapsel/domain/alerts';
import { HOUR_MS } from '@kapsel/domain/common';
import { saveAlertSubscriptionCallable } from '../../../functions/src/alerts/saveAlertSubscription';
import { flagContentCallable } from '../../../functions/src/flags/flagContent';
import { suspendAccountCallable } from '../../../functions/src/moderation/accounts/suspension';
import { decideCaseCallable } from '../../../functions/src/moderation/queue/decideCase';
import { seedInspectorates } from '../../seed/inspectorates.seed';
import { callAt } from '../../seed/seedContext';
import { createAccounts, eraseAccounts } from './accounts';
import { createMachines, removeMachines } from './machines';
import { createPackages } from './packages';
import { createProducts, removeProducts } from './products';
import {
  createMutedAlerts,
  createRemoteReservation,
  removeDenseMachines,
} from './remoteAreas';
import { CENTER, getId } from './scenarioIds';

function flagPackage(time: number, packageName: string) {
  return callAt(time, getId('giver'), flagContentCallable, {
    target: { type: 'package', id: getId(packageName) },
    form: { reason: 'offensive', comment: 'Wulgarna kartka na worku.' },
  });
}

function decidePackageCase(
  now: number,
  packageName: string,
  decision: 'hide' | 'approve',
) {
  return callAt(now, getId('moderator'), decideCaseCallable, {
    target: { type: 'package', id: getId(packageName) },
    revision: 0,
    decision,
  });
}

/** Adds what the scenarios show. No scenario changes it, so they run in any order. */
export async function createScenarioData(now: number): Promise<void> {
  await createAccounts(now);
  await createMachines(now);
  await createPackages(now);
  await createRemoteReservation(now);
  await createMutedAlerts(now);
  await createProducts(now);
  await seedInspectorates(now);
  await flagPackage(now - 2 * HOUR_MS, 'flagged');
  await flagPackage(now - HOUR_MS, 'hidden');
  await decidePackageCase(now, 'hidden', 'hide');
  await callAt(now, getId('moderator'), suspendAccountCallable, {
    userId: getId('suspended'),
    reason: 'Fikcyjne paczki',
  });
  await callAt(now, getId('collector'), saveAlertSubscriptionCallable, {
    ...DEFAULT_ALERT_SETTINGS,
    center: CENTER,
  });
}

/** Clears the map, the registry and the moderators' queue for the next run. */
export async function removeScenarioData(now: number): Promise<void> {
  // An interrupted `createScenarioData` leaves no cases to decide.
  try {
    await removeDenseMachines(now);
    await removeProducts(now);
    await removeMachines(now);
    await decidePackageCase(now, 'flagged', 'approve');
    await decidePackageCase(now, 'missing', 'approve');
  } finally {
    await eraseAccounts(now);
  }
}
