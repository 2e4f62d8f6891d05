import { randomUUID } from 'node:crypto';
import { markPickedUpContract } from '@kapsel/domain/packages';
import { logReturnContract } from '@kapsel/domain/returns';
import { parse } from 'csv-parse/sync';
import { createUser } from '../support/admin';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import { createReservedPackage, pressButton, pressTab } from './packageSteps';

function createBusiness() {
  return createUser({
    accountType: 'business',
    companyName: 'Kawiarnia Dobra',
    taxId: '5260250274',
  });
}

async function completePackage(giver, counts) {
  const { packageId, collector } = await createReservedPackage({
    giver,
    counts,
  });
  await callAs(collector, markPickedUpContract, { packageId });
  await callAs(collector, logReturnContract, {
    returnLogId: randomUUID(),
    machineId: null,
    packageIds: [packageId],
    counts,
  });
}

async function openReport(user) {
  const phone = await renderApp({ user });
  await pressTab(phone, 'Profile');
  await pressButton(phone, 'Business report');
  return phone;
}

test("acceptance check 11: the month's CSV has the totals of two completed packages", async () => {
  const business = await createBusiness();
  await completePackage(business, { plastic050: 10, can050: 0, glass100: 4 });
  await completePackage(business, { plastic050: 5, can050: 20, glass100: 1 });
  const phone = await openReport(business);
  await phone.findByText('22.50 PLN');

  await pressButton(phone, 'Export CSV');

  const [file] = await waitUntil(
    'the shared file',
    async () => phone.device.sharing.shareFile.mock.lastCall,
  );
  const rows = parse(file.content, { columns: true });
  expect(rows).toHaveLength(3);
  expect(rows.at(-1)).toMatchObject({
    Company: 'Kawiarnia Dobra',
    NIP: '5260250274',
    'Pickup date': 'Total',
    'Plastic bottles': '15',
    Cans: '20',
    'Reusable glass': '5',
    'Estimated value (PLN)': '22.50',
    'Estimated weight (kg)': '2.500',
  });
});

test('a period without pickups says so', async () => {
  const phone = await openReport(await createBusiness());

  expect(await phone.findByText('No completed pickups')).toBeOnTheScreen();
});
