import { DAY_MS, MINUTE_MS } from '@kapsel/domain/common';
import { getDistanceMeters } from '@kapsel/domain/geo';
import { getFuzzedCoordinates } from '@kapsel/domain/packages';
import { PACKAGE_DAILY_QUOTA } from '../../../functions/src/packages/dailyQuotas';
import { postPackageCallable } from '../../../functions/src/packages/postPackage';
import { buildPostRequest } from '../../factories/buildPackage';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from './getOutcome';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

let giver;
beforeEach(async () => {
  giver = await server.createUser();
});

const sendRequest = (request, caller = giver) =>
  server.call(postPackageCallable, caller, request);
const buildRequest = (form = {}) => buildPostRequest(form, server.clock.now);
const countPackages = async () =>
  (await server.firestore.collection('packages').get()).size;

describe('a new package', () => {
  test('is open, listed and valued', async () => {
    const { listing } = await packages.readStoredPackage(
      await packages.postPackage(giver),
    );

    expect(listing).toMatchObject({
      status: 'open',
      listed: true,
      estValue: 9,
      giverId: giver.id,
      reservedUntil: 0,
    });
  });

  test('keeps the exact point, the street and the note out of the listing', async () => {
    const { listing } = await packages.readStoredPackage(
      await packages.postPackage(giver),
    );

    expect(JSON.stringify(listing)).not.toMatch(
      /52\.2394\b|21\.0259\b|Dobra|by the gate|Ola/,
    );
  });

  test('has a public point within 150 m of the exact one', async () => {
    const { listing, details } = await sendRequest(buildRequest());

    expect(
      getDistanceMeters(getFuzzedCoordinates(listing), details),
    ).toBeLessThanOrEqual(150);
  });

  test('shows its pickup terms in the listing', async () => {
    const terms = {
      handoverMode: 'in_person',
      pickupHours: { fromMinute: 480, toMinute: 1200 },
    };

    expect((await sendRequest(buildRequest(terms))).listing).toMatchObject(
      terms,
    );
  });

  test('gets a label from the gazetteer when the giver gives none', async () => {
    const { details } = await sendRequest(buildRequest({ addressLabel: null }));

    expect(details.addressLabel).toMatch(/Warszawa$/);
  });

  test("reuses the giver's public point across a cell edge", async () => {
    const first = await sendRequest(buildRequest());
    const center = getFuzzedCoordinates(first.listing);
    const coordinates = { ...center, lat: center.lat + 120 / 111_195 };

    const own = await sendRequest(buildRequest({ coordinates }));
    const other = await sendRequest(
      buildRequest({ coordinates }),
      await server.createUser(),
    );

    expect(getFuzzedCoordinates(own.listing)).toEqual(center);
    expect(getFuzzedCoordinates(other.listing)).not.toEqual(center);
  });

  test('is limited to 7 days when the phone clock runs a little ahead', async () => {
    const latestTime = server.clock.now + 7 * DAY_MS;

    const { listing } = await sendRequest(
      buildRequest({ availableUntil: latestTime + 2 * MINUTE_MS }),
    );

    expect(listing.availableUntil).toBe(latestTime);
  });
});

describe('refusals', () => {
  const buildCounts = total => ({ plastic050: total, can050: 0, glass100: 0 });

  test.each([
    [
      'a point in Berlin',
      { coordinates: { lat: 52.52, lng: 13.4 } },
      'outside_poland',
    ],
    ['a time in the past', { availableUntil: 1 }, 'availability_invalid'],
    [
      'a time in 8 days',
      { availableUntil: Date.now() + 8 * DAY_MS },
      'availability_invalid',
    ],
    ['no containers', { counts: buildCounts(0) }, 'invalid_input'],
    ['2,001 containers', { counts: buildCounts(2001) }, 'invalid_input'],
    ['a fractional count', { counts: buildCounts(1.5) }, 'invalid_input'],
    ['21 bags', { bags: 21 }, 'invalid_input'],
    ['a note of 4 characters', { note: ' gate ' }, 'invalid_input'],
    ['a note of 201 characters', { note: 'x'.repeat(201) }, 'invalid_input'],
    [
      'a latitude of NaN',
      { coordinates: { lat: NaN, lng: 21 } },
      'invalid_input',
    ],
  ])('refuses %s and stores nothing', async (_name, form, code) => {
    expect(await getOutcome(sendRequest(buildRequest(form)))).toBe(code);
    expect(await countPackages()).toBe(0);
  });

  test("refuses the id of another user's package", async () => {
    const request = buildRequest();
    await sendRequest(request);

    expect(
      await getOutcome(sendRequest(request, await server.createUser())),
    ).toBe('permission_denied');
  });

  test('refuses a post past the daily quota', async () => {
    await packages.postPackage(giver);
    const counters = await server.firestore
      .collection(`users/${giver.id}/quotas`)
      .get();
    await counters.docs[0].ref.update({ useCount: PACKAGE_DAILY_QUOTA });

    expect(await getOutcome(packages.postPackage(giver))).toBe('rate_limited');
  });
});

describe('a retry after a timeout', () => {
  const changeNote = (request, note) => ({
    ...request,
    form: { ...request.form, note },
    submittedAt: request.submittedAt + 20_000,
  });
  const readNote = async ({ packageId }) =>
    (await packages.readStoredPackage(packageId)).details.note;

  test('makes one package when both attempts arrive together', async () => {
    const request = buildRequest();

    const [first, second] = await Promise.all([
      sendRequest(request),
      sendRequest(request),
    ]);

    expect(second).toEqual(first);
    expect(await countPackages()).toBe(1);
  });

  test('applies changed input when the first attempt had arrived', async () => {
    const request = buildRequest();
    await sendRequest(request);

    await sendRequest(changeNote(request, 'behind the shed'));

    expect(await readNote(request)).toBe('behind the shed');
  });

  test('keeps changed input when the first attempt arrives late', async () => {
    const request = buildRequest();
    await sendRequest(changeNote(request, 'behind the shed'));

    await sendRequest(request);

    expect(await readNote(request)).toBe('behind the shed');
    expect(await countPackages()).toBe(1);
  });

  test('keeps a later edit when the attempt is delivered again', async () => {
    const request = buildRequest();
    await sendRequest(request);
    await packages.editPackage(giver, request.packageId, {
      note: 'behind the shed',
    });

    await sendRequest(request);

    expect(await readNote(request)).toBe('behind the shed');
  });

  test('keeps a reservation made between the attempts', async () => {
    const request = buildRequest();
    await sendRequest(request);
    await packages.reservePackage(await server.createUser(), request.packageId);

    expect((await sendRequest(request)).listing.status).toBe('reserved');
  });

  test('refuses changed input once the package is reserved', async () => {
    const request = buildRequest();
    await sendRequest(request);
    await packages.reservePackage(await server.createUser(), request.packageId);

    expect(
      await getOutcome(sendRequest(changeNote(request, 'behind the shed'))),
    ).toBe('package_not_editable');
  });
});
