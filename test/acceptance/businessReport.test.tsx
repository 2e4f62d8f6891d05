import { randomUUID } from 'node:crypto';
import { markPickedUpContract } from '@kapsel/domain/packages';
import { logReturnContract } from '@kapsel/domain/returns';
import { fireEvent } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { getQuarter } from 'date-fns/getQuarter';
import { buildPackageListing } from '../factories/buildPackage';
import { adminFirestore, createUser } from '../support/admin';
import { pressButton, pressTab } from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import { createReservedPackage } from './packageSteps';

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

describe('the period picker', () => {
  const lastYear = new Date().getFullYear() - 1;

  /** Last year's pickups: 5.00 PLN in February and 3.50 PLN in November. */
  async function openReportWithPastPickups() {
    const business = await createBusiness();
    for (const [monthIndex, can050] of [
      [1, 10],
      [10, 7],
    ]) {
      const listing = buildPackageListing({
        id: randomUUID(),
        giverId: business.id,
        status: 'completed',
        listed: false,
        counts: { plastic050: 0, can050, glass100: 0 },
        pickedUpAt: Date.UTC(lastYear, monthIndex, 15),
      });
      await adminFirestore.doc(`packages/${listing.id}`).set(listing);
    }
    return openReport(business);
  }

  async function selectDate(phone, fieldName, date) {
    await pressButton(phone, fieldName);
    fireEvent(await phone.findByTestId('date-time-picker'), 'confirm', date);
  }

  test('shows a year with a bar for each month', async () => {
    const phone = await openReportWithPastPickups();

    await pressTab(phone, 'Year');
    await pressButton(phone, 'Previous period');

    await phone.findAllByText('8.50 PLN');
    const bars = phone.getAllByRole('img', { name: / to .*PLN$/ });
    expect(bars).toHaveLength(12);
    expect(bars[1]).toHaveAccessibleName(/5\.00.PLN$/);
  });

  test('shows a quarter', async () => {
    const phone = await openReportWithPastPickups();

    await pressTab(phone, 'Quarter');
    for (let step = 0; step < getQuarter(Date.now()); step += 1) {
      await pressButton(phone, 'Previous period');
    }

    expect(await phone.findAllByText('3.50 PLN')).not.toHaveLength(0);
  });

  test('shows a custom range', async () => {
    const phone = await openReportWithPastPickups();

    await pressTab(phone, 'Range');
    await selectDate(phone, /^From/, new Date(lastYear, 1, 1));
    await selectDate(phone, /^To/, new Date(lastYear, 5, 30));

    expect(await phone.findAllByText('5.00 PLN')).not.toHaveLength(0);
  });
});
