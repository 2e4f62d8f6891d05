import { HOUR_MS } from '@kapsel/domain/common';
import { fireEvent, userEvent, waitFor } from '@testing-library/react-native';
import { buildMachineAt, moveNorth } from '../factories/buildMapPins';
import { adminFirestore } from '../support/admin';
import { setUpMapArea } from './mapArea';

const CENTER = { lat: 54.0, lng: 22.2 };
const area = setUpMapArea(CENTER);

const WORKING = buildMachineAt(moveNorth(CENTER, 300), { name: 'Shop A' });
const STALE = buildMachineAt(moveNorth(CENTER, 100), {
  name: 'Shop B',
  statusUpdatedAt: Date.now() - 7 * HOUR_MS,
});
const MANUAL = buildMachineAt(moveNorth(CENTER, -200), {
  name: 'Shop C',
  kind: 'manual',
});

async function openMachinesLayer() {
  await area.storeDocuments('machines', [WORKING, STALE, MANUAL]);
  const phone = await area.openApp();
  await userEvent.press(await phone.findByRole('tab', { name: 'Machines' }));
  await phone.findByRole('button', { name: 'Shop A, Working' });
  return phone;
}

function getPinIds(phone) {
  return phone.device.map
    .getProps()
    .clustering.markers.map(({ id }) => id)
    .sort();
}

test("a pin follows other users' reports", async () => {
  const phone = await openMachinesLayer();

  await adminFirestore.doc(`machines/${WORKING.id}`).update({ status: 'full' });

  expect(
    await phone.findByRole('button', { name: 'Shop A, Full' }),
  ).toBeOnTheScreen();
});

test('the sheet shows the confirmations and opens directions', async () => {
  const phone = await openMachinesLayer();
  await userEvent.press(phone.getByRole('button', { name: 'Shop A, Working' }));
  expect(await phone.findByText(/3 people confirmed/)).toBeOnTheScreen();

  await userEvent.press(phone.getByRole('button', { name: 'Directions' }));

  expect(phone.device.links.openDirections).toHaveBeenCalledWith({
    lat: WORKING.lat,
    lng: WORKING.lng,
  });
});

test('offline, Report is disabled with a message', async () => {
  const phone = await openMachinesLayer();
  await userEvent.press(phone.getByRole('button', { name: 'Shop A, Working' }));

  await phone.setOnline(false);

  expect(await phone.findByText(/to send a report/)).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: 'Report status' })).toBeDisabled();
});

test('"Working now" hides a machine whose status is only the last known', async () => {
  const phone = await openMachinesLayer();
  await userEvent.press(phone.getByRole('button', { name: 'Filters' }));

  fireEvent(await phone.findByLabelText('Working now'), 'valueChange', true);

  await waitFor(() =>
    expect(getPinIds(phone)).toEqual([WORKING.id, MANUAL.id].sort()),
  );
});

test('the type filter keeps only manual counters', async () => {
  const phone = await openMachinesLayer();
  await userEvent.press(phone.getByRole('button', { name: 'Filters' }));

  await userEvent.press(
    await phone.findByRole('checkbox', { name: 'Type: Manual counter' }),
  );

  await waitFor(() => expect(getPinIds(phone)).toEqual([MANUAL.id]));
});

test('the list is sorted by distance', async () => {
  const phone = await openMachinesLayer();

  await userEvent.press(phone.getByRole('button', { name: 'List' }));

  await phone.findByText('3 return points');
  const names = phone.getAllByText(/^Shop .$/).map(text => text.props.children);
  expect(names).toEqual(['Shop B', 'Shop C', 'Shop A']);
});
