import { deleteAlertSubscriptionContract } from '@kapsel/domain/alerts';
import { defineCallable } from '../runtime/defineCallable';
import { deleteAlertSubscriptionOfUser } from './userAlertSubscription';

export const deleteAlertSubscriptionCallable = defineCallable(
  deleteAlertSubscriptionContract,
  // A suspended user may still remove their area.
  { access: 'signedIn' },
  async (_request, { firestore, caller }) => {
    await deleteAlertSubscriptionOfUser(firestore, caller.id);
    return {};
  },
);
