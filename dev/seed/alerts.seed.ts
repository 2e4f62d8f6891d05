import { DEFAULT_ALERT_SETTINGS } from '@kapsel/domain/alerts';
import { saveAlertSubscriptionCallable } from '../../functions/src/alerts/saveAlertSubscription';
import { DEMO_POSITION } from '../shared/demoPosition';
import { callAt } from './seedContext';

/** Kuba hears of a package that another test login posts, at any hour. */
export async function seedAlerts(now: number): Promise<void> {
  await callAt(now, 'kuba', saveAlertSubscriptionCallable, {
    ...DEFAULT_ALERT_SETTINGS,
    center: DEMO_POSITION,
    quietHours: null,
    dailyCap: 10,
  });
}
