import {
  type Inspectorate,
  inspectorateSchema,
} from '@kapsel/domain/inspectorates';
import { collection, limit, orderBy, query } from 'firebase/firestore';
import type { Backend } from './backend.service';
import {
  type Observer,
  subscribeToQuery,
  type Unsubscribe,
} from './subscription.service';

const VOIVODESHIP_COUNT = 16;

/** In the Polish alphabetical order of the voivodeships, which their codes follow. */
export function subscribeToInspectorates(
  { firestore }: Backend,
  observer: Observer<Inspectorate[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'inspectorates'),
      orderBy('id'),
      limit(VOIVODESHIP_COUNT),
    ),
    inspectorateSchema,
    observer,
  );
}
