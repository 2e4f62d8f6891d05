import { NodeLocations } from './nodeLocations';

test('tells apart ids that are equal in their low 32 bits', () => {
  const nodes = new NodeLocations();
  nodes.add(7, 52, 21);
  nodes.add(2 ** 33 + 7, 50, 19);
  expect([7, 2 ** 32 + 7, 2 ** 33 + 7].map(id => nodes.find(id))).toEqual([
    { lat: 52, lng: 21 },
    null,
    { lat: 50, lng: 19 },
  ]);
});

test('refuses an unsorted file', () => {
  const nodes = new NodeLocations();
  nodes.add(7, 52, 21);
  expect(() => nodes.add(6, 52, 21)).toThrow('osmium sort');
});
