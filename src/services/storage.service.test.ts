import { z } from 'zod';
import { createFakeDevice } from '../../test/fakes/createFakeDevice';
import {
  clearAccountStorage,
  createAccountStorage,
  createDeviceStorage,
} from './storage.service';

const entry = { key: 'count', schema: z.number() };

test('keeps the entries of two accounts apart', async () => {
  const { storage } = createFakeDevice();
  await createAccountStorage(storage, 'ola').write(entry, 1);

  expect(await createAccountStorage(storage, 'kuba').read(entry)).toBeNull();
});

test('clears account entries and keeps device entries', async () => {
  const { storage } = createFakeDevice();
  await createAccountStorage(storage, 'ola').write(entry, 1);
  await createDeviceStorage(storage).write(entry, 2);

  await clearAccountStorage(storage);

  expect(await createAccountStorage(storage, 'ola').read(entry)).toBeNull();
  expect(await createDeviceStorage(storage).read(entry)).toBe(2);
});

test.each(['{"truncated', '"text"'])(
  'reads the corrupt value %s as absent',
  async json => {
    const { storage } = createFakeDevice();
    await storage.setItem('v1/device/count', json);

    expect(await createDeviceStorage(storage).read(entry)).toBeNull();
  },
);
