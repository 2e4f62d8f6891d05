import { type Machine, machineSchema } from '@kapsel/domain/machines';
import { QUERY_LIMIT } from '@kapsel/domain/mapQuery';
import {
  type PackageListing,
  packageListingSchema,
} from '@kapsel/domain/packages';
import {
  average,
  collection,
  count,
  getAggregateFromServer,
  limit,
  type Query,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { Backend } from '../backend.service';
import { subscribeToQuery } from '../subscription.service';
import type { CellSource } from './cellSource.types';

interface LayerQuery<Pin> {
  baseQuery: Query;
  schema: z.ZodType<Pin>;
  latField: keyof Pin & string;
  lngField: keyof Pin & string;
  /** Applies to counts only, because a listener would freeze `now`. */
  getTimeConstraints(now: number): QueryConstraint[];
}

function createCellSource<Pin>(layer: LayerQuery<Pin>): CellSource<Pin> {
  return {
    subscribeToCells: (cells, observer) =>
      subscribeToQuery(
        query(
          layer.baseQuery,
          where(`geohash${cells[0]?.length}`, 'in', cells),
          limit(QUERY_LIMIT),
        ),
        layer.schema,
        observer,
      ),

    async countCell(cell, now) {
      const snapshot = await getAggregateFromServer(
        query(
          layer.baseQuery,
          where(`geohash${cell.length}`, '==', cell),
          ...layer.getTimeConstraints(now),
          limit(QUERY_LIMIT),
        ),
        {
          total: count(),
          lat: average(layer.latField),
          lng: average(layer.lngField),
        },
      );
      const { total, lat, lng } = snapshot.data();
      const centroid = lat === null || lng === null ? null : { lat, lng };
      return { cell, count: total, centroid, countedAt: now };
    },
  };
}

export function createPackageSource({
  firestore,
}: Backend): CellSource<PackageListing> {
  return createCellSource({
    baseQuery: query(
      collection(firestore, 'packages'),
      where('listed', '==', true),
    ),
    schema: packageListingSchema,
    latField: 'fuzzLat',
    lngField: 'fuzzLng',
    getTimeConstraints: now => [
      where('availableUntil', '>', now),
      where('reservedUntil', '<=', now),
    ],
  });
}

export function createMachineSource({
  firestore,
}: Backend): CellSource<Machine> {
  return createCellSource({
    baseQuery: collection(firestore, 'machines'),
    schema: machineSchema,
    latField: 'lat',
    lngField: 'lng',
    getTimeConstraints: () => [],
  });
}
