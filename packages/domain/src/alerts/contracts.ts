import { type CallableContract, emptySchema } from '../common';
import {
  alertSettingsSchema,
  alertSubscriptionSchema,
} from './alertSubscription';

export const saveAlertSubscriptionContract = {
  name: 'saveAlertSubscription',
  request: alertSettingsSchema,
  response: alertSubscriptionSchema,
} satisfies CallableContract;

export const deleteAlertSubscriptionContract = {
  name: 'deleteAlertSubscription',
  request: emptySchema,
  response: emptySchema,
} satisfies CallableContract;
