import { HOUR_MS } from '@kapsel/domain/common';
import { parse } from 'csv-parse/sync';
import { exportBusinessReportCallable } from '../../../functions/src/reports/exportBusinessReport';
import { getBusinessReportCallable } from '../../../functions/src/reports/getBusinessReport';
import { buildPackageListing } from '../../factories/buildPackage';
import { setUpServer } from '../../support/functions/setUpServer';
import { createModerationActions } from '../moderation/moderationActions';

const server = setUpServer();
const BATCH_SIZE = 500;
const SEPTEMBER = { from: '2026-09-01', to: '2026-09-30' };
const OCTOBER = { from: '2026-10-01', to: '2026-10-31' };
const PICKED_UP_AT = Date.parse('2026-10-15T10:00Z');

function createBusiness(companyName = 'Kawiarnia Żółć') {
  return server.createUser({
    accountType: 'business',
    companyName,
    taxId: '5260250274',
  });
}

async function storePickups(giver, pickups) {
  for (let start = 0; start < pickups.length; start += BATCH_SIZE) {
    const batch = server.firestore.batch();
    for (const fields of pickups.slice(start, start + BATCH_SIZE)) {
      const listingRef = server.firestore.collection('packages').doc();
      const listing = buildPackageListing({
        id: listingRef.id,
        giverId: giver.id,
        status: 'completed',
        counts: { plastic050: 10, can050: 1, glass100: 4 },
        pickedUpAt: PICKED_UP_AT,
        ...fields,
      });
      batch.set(listingRef, listing);
    }
    await batch.commit();
  }
}

function getReport(user, period = OCTOBER) {
  return server.call(getBusinessReportCallable, user, period);
}

async function exportCsv(user, language, period = OCTOBER) {
  const reply = await server.call(exportBusinessReportCallable, user, {
    period,
    language,
  });
  return reply.csv;
}

describe('getBusinessReport', () => {
  test("totals the caller's own completed packages", async () => {
    const business = await createBusiness();
    await storePickups(business, [{}, {}]);
    await storePickups(await createBusiness(), [{}]);

    expect(await getReport(business)).toMatchObject({
      counts: { plastic050: 20, can050: 2, glass100: 8 },
      estValue: 19,
      weightGrams: 3430,
      pickupCount: 2,
    });
  });

  test('dates a pickup by Polish time', async () => {
    const business = await createBusiness();
    await storePickups(business, [
      { pickedUpAt: Date.parse('2026-09-30T22:30Z') },
    ]);

    expect((await getReport(business, SEPTEMBER)).pickupCount).toBe(0);
    expect((await getReport(business, OCTOBER)).buckets[0].estValue).toBe(9.5);
  });

  test.each([
    [71, { pickupCount: 0, pendingPickupCount: 1 }],
    [72, { pickupCount: 1, pendingPickupCount: 0 }],
  ])(
    '%d h after an unreturned pickup it reports %j',
    async (hours, expected) => {
      const business = await createBusiness();
      await storePickups(business, [{ status: 'picked_up' }]);
      server.clock.set(PICKED_UP_AT + hours * HOUR_MS);

      expect(await getReport(business)).toMatchObject(expected);
    },
  );

  test('refuses a private account', async () => {
    await expect(getReport(await server.createUser())).rejects.toMatchObject({
      failure: { code: 'permission_denied' },
    });
  });
});

describe('exportBusinessReport', () => {
  test('writes Polish in the dialect of Polish Excel', async () => {
    const business = await createBusiness();
    await storePickups(business, [{}]);

    const [header, row] = (await exportCsv(business, 'pl')).split('\r\n');

    expect(header).toMatch(/^\uFEFFFirma;NIP;.*;Miejscowość/);
    expect(row).toMatch(/^Kawiarnia Żółć;5260250274;.*;9,50;1,715$/);
  });

  test('keeps a company name that looks like a formula as text', async () => {
    const csv = await exportCsv(await createBusiness('=1+1'), 'en');

    expect(parse(csv, { columns: true })[0].Company).toBe("'=1+1");
  });

  test('quotes separators and line breaks in a company name', async () => {
    const companyName = 'Kawa, "Dobra"\nsp. z o.o.';

    const csv = await exportCsv(await createBusiness(companyName), 'en');

    expect(parse(csv, { columns: true })[0].Company).toBe(companyName);
  });

  test('exports a year of 10,000 pickups', async () => {
    const business = await createBusiness();
    const yearStart = Date.parse('2026-01-01T12:00Z');
    await storePickups(
      business,
      Array.from({ length: 10_000 }, (_, index) => ({
        pickedUpAt: yearStart + index * 0.85 * HOUR_MS,
      })),
    );

    const csv = await exportCsv(business, 'en', {
      from: '2026-01-01',
      to: '2026-12-31',
    });

    const rows = parse(csv, { columns: true });
    expect(rows).toHaveLength(10_001);
    expect(rows.at(-1)['Estimated value (PLN)']).toBe('95000.00');
  }, 180_000);
});

describe('a pickup that the giver disputes', () => {
  const actions = createModerationActions(server);

  async function createDisputedPickup() {
    server.clock.set(PICKED_UP_AT);
    const business = await createBusiness();
    const collector = await server.createUser();
    const packageId = await actions.postPackage(business);
    await actions.reservePackage(collector, packageId);
    await actions.markPickedUp(collector, packageId);
    await actions.flagContent(business, { type: 'pickup', id: packageId });
    server.clock.advance(73 * HOUR_MS);
    return { business, packageId };
  }

  test('is not in the report', async () => {
    const { business, packageId } = await createDisputedPickup();

    expect(await exportCsv(business, 'en')).not.toContain(packageId);
  });

  test('is in the report once the giver confirms the handover', async () => {
    const { business, packageId } = await createDisputedPickup();

    await actions.confirmHandover(business, packageId);

    expect(await exportCsv(business, 'en')).toContain(packageId);
  });
});
