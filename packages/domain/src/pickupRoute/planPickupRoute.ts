import { MINUTE_MS } from '../common';
import { type Coordinates, getDistanceMeters } from '../geo';
import {
  getEarliestTimeWithin,
  isWithinHours,
  type PickupHours,
} from '../packages';

// There is no street graph: a leg is the straight line times a typical detour.
const DETOUR_FACTOR = 1.3;
const WALKING_METERS_PER_MINUTE = 75;
export const PICKUP_DURATION_MS = 3 * MINUTE_MS;

export interface PickupStop extends Coordinates {
  deadline: number;
  pickupHours: PickupHours | null;
}

export interface RouteLeg<Destination> {
  destination: Destination;
  distanceMeters: number;
  /** At a stop, it includes the wait for the start of the pickup hours. */
  arrivalAt: number;
}

export interface PickupRoute<Stop, Machine> {
  pickupLegs: RouteLeg<Stop>[];
  machineLeg: RouteLeg<Machine> | null;
  distanceMeters: number;
  finishAt: number;
}

interface RouteRequest<Stop, Machine> {
  /** Null starts the route at its first stop. */
  start: Coordinates | null;
  stops: readonly Stop[];
  machines: readonly Machine[];
  now: number;
}

export function createLeg<Destination extends Coordinates>(
  origin: Coordinates,
  destination: Destination,
  departureAt: number,
): RouteLeg<Destination> {
  const distanceMeters = getDistanceMeters(origin, destination) * DETOUR_FACTOR;
  const durationMs = (distanceMeters / WALKING_METERS_PER_MINUTE) * MINUTE_MS;
  return { destination, distanceMeters, arrivalAt: departureAt + durationMs };
}

export function isLate({ destination, arrivalAt }: RouteLeg<PickupStop>) {
  return arrivalAt > destination.deadline;
}

export function isOutsidePickupHours({
  destination: { pickupHours },
  arrivalAt,
}: RouteLeg<PickupStop>): boolean {
  return pickupHours ? !isWithinHours(pickupHours, arrivalAt) : false;
}

/** Delays the arrival until the pickup hours start, unless the deadline comes first. */
function applyPickupHours<Stop extends PickupStop>(
  leg: RouteLeg<Stop>,
): RouteLeg<Stop> {
  const { pickupHours, deadline } = leg.destination;
  const arrivalAt = pickupHours
    ? getEarliestTimeWithin(pickupHours, leg.arrivalAt)
    : leg.arrivalAt;
  return arrivalAt <= deadline ? { ...leg, arrivalAt } : leg;
}

function listPermutations<Item>(items: readonly Item[]): Item[][] {
  if (items.length === 0) {
    return [[]];
  }
  return items.flatMap(first =>
    listPermutations(items.filter(item => item !== first)).map(rest => [
      first,
      ...rest,
    ]),
  );
}

function buildRoute<Stop extends PickupStop, Machine extends Coordinates>({
  start,
  stops,
  machines,
  now,
}: RouteRequest<Stop, Machine>): PickupRoute<Stop, Machine> {
  const pickupLegs: RouteLeg<Stop>[] = [];
  let position = start;
  let departureAt = now;
  for (const stop of stops) {
    const leg = applyPickupHours(
      createLeg(position ?? stop, stop, departureAt),
    );
    pickupLegs.push(leg);
    position = stop;
    departureAt = leg.arrivalAt + PICKUP_DURATION_MS;
  }

  const [machineLeg = null] = machines
    .map(machine => createLeg(position ?? machine, machine, departureAt))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  const distanceMeters = [...pickupLegs, machineLeg].reduce(
    (sum, leg) => sum + (leg?.distanceMeters ?? 0),
    0,
  );
  const finishAt = machineLeg?.arrivalAt ?? departureAt;
  return { pickupLegs, machineLeg, distanceMeters, finishAt };
}

function countMissedStops({ pickupLegs }: PickupRoute<PickupStop, unknown>) {
  return pickupLegs.filter(leg => isLate(leg) || isOutsidePickupHours(leg))
    .length;
}

/**
 * The order that misses the fewest deadlines and pickup hours, then the quickest,
 * then the shortest, ending at the machine nearest to the last stop. With at
 * most 3 stops, every order is tried.
 */
export function planPickupRoute<
  Stop extends PickupStop,
  Machine extends Coordinates,
>(request: RouteRequest<Stop, Machine>): PickupRoute<Stop, Machine> {
  return listPermutations(request.stops)
    .map(stops => buildRoute({ ...request, stops }))
    .reduce((best, route) => {
      const difference =
        countMissedStops(route) - countMissedStops(best) ||
        route.finishAt - best.finishAt ||
        route.distanceMeters - best.distanceMeters;
      return difference < 0 ? route : best;
    });
}
