import { alerts } from './alerts';
import { auth } from './auth';
import { baseMap } from './baseMap';
import { common } from './common';
import { errors } from './errors';
import { flags } from './flags';
import { inspectorates } from './inspectorates';
import { legal } from './legal';
import { location } from './location';
import { machines } from './machines';
import { map } from './map';
import { messages } from './messages';
import { moderation } from './moderation';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { packages } from './packages';
import { post } from './post';
import { profile } from './profile';
import { report } from './report';
import { returns } from './returns';
import { route } from './route';
import { scanner } from './scanner';
import { validation } from './validation';

export const pl = {
  alerts,
  auth,
  baseMap,
  common,
  errors,
  flags,
  inspectorates,
  legal,
  location,
  machines,
  map,
  messages,
  moderation,
  navigation,
  notifications,
  packages,
  post,
  profile,
  report,
  returns,
  route,
  scanner,
  validation,
};
