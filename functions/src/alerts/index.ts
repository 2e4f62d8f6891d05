import { FUNCTIONS_REGION } from '@kapsel/domain/common';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { createServerContext } from '../runtime/createServerContext';
import { toCloudFunction } from '../runtime/toCloudFunction';
import { deleteAlertSubscriptionCallable } from './deleteAlertSubscription';
import { saveAlertSubscriptionCallable } from './saveAlertSubscription';
import { sendNearbyAlerts } from './sendNearbyAlerts';

export const saveAlertSubscription = toCloudFunction(
  saveAlertSubscriptionCallable,
  { memory: '512MiB' },
);
export const deleteAlertSubscription = toCloudFunction(
  deleteAlertSubscriptionCallable,
);

export const alertNearbyCollectors = onDocumentCreated(
  {
    document: 'packages/{packageId}',
    region: FUNCTIONS_REGION,
    timeoutSeconds: 300,
    retry: true,
  },
  ({ params }) => sendNearbyAlerts(createServerContext(), params.packageId),
);
