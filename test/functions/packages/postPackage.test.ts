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

const send = (request, caller = giver) =>
  server.call(postPackageCallable, caller, request);
const buildRequest = (form = {}) => buildPostRequest(form, server.clock.now);
const countPackages = async () =>
  (await server.firestore.collection('packages').get()).size;

describe('a new package', () => {
  it('is open, listed and valued', async () => {
    const { listing } = await packages.readStored(await packages.post(giver));

    expect(listing).toMatchObject({
      status: 'open',
      listed: true,
      estValue: 9,
      giverId: giver.id,
      reservedUntil: 0,
    });
  });

  it('keeps the exact point, the street and the note out of the listing', async () => {
    const { listing } = await packages.readStored(await packages.post(giver));

    expect(JSON.stringify(listing)).not.toMatch(
      /52\.2394\b|21\.0259\b|Dobra|by the gate|Ola/,
    );
  });

  it('has a public point within 150 m of the exact one', async () => {
    const { listing, details } = await send(buildRequest());

    expect(
      getDistanceMeters(getFuzzedCoordinates(listing), details),
    ).toBeLessThanOrEqual(150);
  });

  it('shows its pickup terms in the listing', async () => {
    const terms = {
      handoverMode: 'in_person',
      pickupHours: { fromMinute: 480, toMinute: 1200 },
    };

    expect((await send(buildRequest(terms))).listing).toMatchObject(terms);
  });

  it('gets a label from the gazetteer when the giver gives none', async () => {
    const { details } = await send(buildRequest({ addressLabel: null }));

    expect(details.addressLabel).toMatch(/Warszawa$/);
  });

  it("reuses the giver's public point across a cell edge", async () => {
    const first = await send(buildRequest());
    const center = getFuzzedCoordinates(first.listing);
    const coordinates = { ...center, lat: center.lat + 120 / 111_195 };

    const own = await send(buildRequest({ coordinates }));
    const other = await send(
      buildRequest({ coordinates }),
      await server.createUser(),
    );

    expect(getFuzzedCoordinates(own.listing)).toEqual(center);
    expect(getFuzzedCoordinates(other.listing)).not.toEqual(center);
  });

  it('is limited to 7 days when the phone clock runs a little ahead', async () => {
    const latestTime = server.clock.now + 7 * DAY_MS;

    const { listing } = await send(
      buildRequest({ availableUntil: latestTime + 2 * MINUTE_MS }),
    );

    expect(listing.availableUntil).toBe(latestTime);
  });
});

describe('refusals', () => {
  const counts = total => ({ plastic050: total, can050: 0, glass100: 0 });

  it.each([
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
    ['no containers', { counts: counts(0) }, 'invalid_input'],
    ['2,001 containers', { counts: counts(2001) }, 'invalid_input'],
    ['a fractional count', { counts: counts(1.5) }, 'invalid_input'],
    ['21 bags', { bags: 21 }, 'invalid_input'],
    ['a note of 4 characters', { note: ' gate ' }, 'invalid_input'],
    ['a note of 201 characters', { note: 'x'.repeat(201) }, 'invalid_input'],
    [
      'a latitude of NaN',
      { coordinates: { lat: NaN, lng: 21 } },
      'invalid_input',
    ],
  ])('refuses %s and stores nothing', async (_name, form, code) => {
    expect(await getOutcome(send(buildRequest(form)))).toBe(code);
    expect(await countPackages()).toBe(0);
  });

  it("refuses the id of another user's package", async () => {
    const request = buildRequest();
    await send(request);

    expect(await getOutcome(send(request, await server.createUser()))).toBe(
      'permission_denied',
    );
  });

  it('refuses a post past the daily quota', async () => {
    await packages.post(giver);
    const counters = await server.firestore
      .collection(`users/${giver.id}/quotas`)
      .get();
    await counters.docs[0].ref.update({ useCount: PACKAGE_DAILY_QUOTA });

    expect(await getOutcome(packages.post(giver))).toBe('rate_limited');
  });
});

describe('a retry after a timeout', () => {
  const changeNote = (request, note) => ({
    ...request,
    form: { ...request.form, note },
    submittedAt: request.submittedAt + 20_000,
  });
  const readNote = async ({ packageId }) =>
    (await packages.readStored(packageId)).details.note;

  it('makes one package when both attempts arrive together', async () => {
    const request = buildRequest();

    const [first, second] = await Promise.all([send(request), send(request)]);

    expect(second).toEqual(first);
    expect(await countPackages()).toBe(1);
  });

  it('applies changed input when the first attempt had arrived', async () => {
    const request = buildRequest();
    await send(request);

    await send(changeNote(request, 'behind the shed'));

    expect(await readNote(request)).toBe('behind the shed');
  });

  it('keeps changed input when the first attempt arrives late', async () => {
    const request = buildRequest();
    await send(changeNote(request, 'behind the shed'));

    await send(request);

    expect(await readNote(request)).toBe('behind the shed');
    expect(await countPackages()).toBe(1);
  });

  it('keeps a later edit when the attempt is delivered again', async () => {
    const request = buildRequest();
    await send(request);
    await packages.edit(giver, request.packageId, { note: 'behind the shed' });

    await send(request);

    expect(await readNote(request)).toBe('behind the shed');
  });

  it('keeps a reservation made between the attempts', async () => {
    const request = buildRequest();
    await send(request);
    await packages.reserve(await server.createUser(), request.packageId);

    expect((await send(request)).listing.status).toBe('reserved');
  });

  it('refuses changed input once the package is reserved', async () => {
    const request = buildRequest();
    await send(request);
    await packages.reserve(await server.createUser(), request.packageId);

    expect(await getOutcome(send(changeNote(request, 'behind the shed')))).toBe(
      'package_not_editable',
    );
  });
});
