import {
  listAlertCells,
  saveAlertSubscriptionContract,
} from '@kapsel/domain/alerts';
import { getPublicPoint } from '@kapsel/domain/packages';
import { assertInPoland } from '../geocoding/assertInPoland';
import { readActiveCaller } from '../profile/readActiveCaller';
import { defineCallable } from '../runtime/defineCallable';
import { getSubscriptionsRef } from './alertRefs';

export const saveAlertSubscriptionCallable = defineCallable(
  saveAlertSubscriptionContract,
  { access: 'member', dailyQuota: 50 },
  async (settings, context) => {
    const { firestore, caller, now } = context;
    const gazetteer = await context.loadGazetteer();
    const subscriptionRef = getSubscriptionsRef(firestore).doc(caller.id);

    return firestore.runTransaction(async transaction => {
      await readActiveCaller(context, transaction);
      const stored = (await transaction.get(subscriptionRef)).data();
      const center = getPublicPoint(
        settings.center,
        stored ? [stored.center] : [],
      );
      // Fuzzing can move a stored center across the border.
      const isUnchanged = center === stored?.center;
      if (!isUnchanged) {
        assertInPoland(gazetteer, settings.center);
      }
      const subscription = {
        ...settings,
        center,
        userId: caller.id,
        updatedAt: now,
      };
      transaction.set(subscriptionRef, {
        ...subscription,
        cells: listAlertCells(subscription),
      });
      return subscription;
    });
  },
);
