export const route = {
  header: 'Pickup route',
  card: {
    withMachine: 'Route: {{packages}} and a machine',
    packagesOnly: 'Route: {{packages}}',
    machineOnly: 'Route to a return point',
  },
  approximately: 'about {{value}}',
  walk: 'about {{distance}} on foot',
  load: 'about {{weight}} to carry',
  arrival: 'there at about {{time}}',
  pickupHours: 'pickup {{hours}}',
  stopNumber: 'Stop {{number}}',
  directionsTo: 'Directions to {{place}}',
  late: 'On foot you may miss this deadline.',
  machineReplaced: 'Your route now ends at the next point, {{name}}.',
  noMachine: 'We know of no working point nearby that takes these containers.',
  browseMachines: 'See all return points',
  emptyTitle: 'No route yet',
  emptyMessage:
    'Reserve up to 3 packages and we will put them in the best order, with a return point at the end.',
  browsePackages: 'Browse packages',
};
