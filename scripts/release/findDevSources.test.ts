import { findDevSources } from './findDevSources';

test.each(['dev/phone/index.ts', 'test/fakes/device.ts', 'src/App.test.tsx'])(
  'reports %s',
  source => {
    expect(findDevSources([`/app/${source}`], '/app')).toEqual([source]);
  },
);

test('accepts a package directory named dev', () => {
  expect(findDevSources(['/app/node_modules/a/dev/a.js'], '/app')).toEqual([]);
});

test('accepts a checkout inside a directory named dev', () => {
  expect(findDevSources(['/dev/app/src/device/a.ts'], '/dev/app')).toEqual([]);
});
