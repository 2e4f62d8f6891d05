import { MINUTE_MS } from '@kapsel/domain/common';
import { disputePickup, setPackageHidden } from '@kapsel/domain/packages';
import { blockUserCallable } from '../../../functions/src/blocks/blockUser';
import { sendMessageCallable } from '../../../functions/src/messages/sendMessage';
import { markPickedUpCallable } from '../../../functions/src/packages/markPickedUp';
import { reportPackageMissingCallable } from '../../../functions/src/packages/reportPackageMissing';
import { getPackageRefs } from '../../../functions/src/packages/store/packageRefs';
import { updatePackage } from '../../../functions/src/packages/store/packageTransaction';
import { logReturnCallable } from '../../../functions/src/returns/logReturn';
import { CAFE_HISTORY, type DemoPackage } from '../../seed/demoPackages';
import { seedPackage } from '../../seed/packages.seed';
import { callAt, getContextAt } from '../../seed/seedContext';
import type { AccountName } from './accounts';
import { getId, getPoint } from './scenarioIds';

export const LONG_TEXT =
  'Wejście od podwórza, za trzecią bramą w lewo, potem schodkami w dół obok wózkowni. Worki stoją za zieloną szafką, przykryte plandeką. Proszę nie dzwonić domofonem, bo dziecko śpi do piętnastej.';

function createPackage(
  name: string,
  giver: AccountName,
  at: DemoPackage['at'],
  containers: DemoPackage['containers'],
  events: Partial<DemoPackage> = {},
): DemoPackage {
  return {
    id: getId(name),
    giverId: getId(giver),
    at,
    containers,
    bags: 2,
    note: 'Dwie torby przy furtce',
    postedHoursAgo: 3,
    ...events,
  };
}

function reserveAs(collector: AccountName, hoursAgo: number) {
  return { reserved: { collectorId: getId(collector), hoursAgo } };
}

const HISTORY = CAFE_HISTORY.slice(0, 6).map((demo, index) => ({
  ...createPackage(
    `history${index}`,
    'business',
    getPoint(-250, 380),
    demo.containers,
  ),
  ...reserveAs('neighbor', demo.postedHoursAgo - 2),
  postedHoursAgo: demo.postedHoursAgo,
  pickedUpHoursAgo: demo.pickedUpHoursAgo,
}));

/** So far from `CENTER` that no other scenario's map or list shows it. */
export const SAME_SPOT_POINT = getPoint(1500, -6000);

const SAME_SPOT = [
  createPackage('sameSpot1', 'dormitory', SAME_SPOT_POINT, [22, 8, 0]),
  createPackage('sameSpot2', 'dormitory', SAME_SPOT_POINT, [0, 36, 0]),
  createPackage('sameSpot3', 'dormitory', SAME_SPOT_POINT, [0, 0, 12]),
];

// Open packages lie so far apart that their randomly shifted pins form no cluster.
const PACKAGES = [
  ...HISTORY,
  ...SAME_SPOT,
  createPackage('returned', 'giver', getPoint(120, -60), [24, 6, 6], {
    ...reserveAs('collector', 50),
    postedHoursAgo: 52,
    pickedUpHoursAgo: 49,
  }),
  createPackage('pickedUp', 'giver', getPoint(120, -60), [6, 20, 2], {
    ...reserveAs('collector', 20),
    postedHoursAgo: 22,
    pickedUpHoursAgo: 19,
  }),
  createPackage(
    'blocked',
    'neighbor',
    getPoint(-700, -300),
    [8, 0, 0],
    reserveAs('longText', 2),
  ),
  createPackage(
    'missing',
    'giver',
    getPoint(-480, 100),
    [12, 0, 0],
    reserveAs('neighbor', 1),
  ),
  createPackage(
    'unconfirmed',
    'neighbor',
    getPoint(-700, -300),
    [14, 0, 0],
    reserveAs('moderator', 2),
  ),
  createPackage(
    'disputed',
    'neighbor',
    getPoint(-700, -300),
    [20, 4, 0],
    reserveAs('moderator', 2),
  ),
  createPackage('ownHidden', 'neighbor', getPoint(-700, -300), [5, 5, 5]),
  createPackage(
    'noMessages',
    'business',
    getPoint(-250, 380),
    [9, 9, 0],
    reserveAs('moderator', 1),
  ),
  createPackage('hidden', 'suspended', getPoint(800, 0), [900, 900, 0]),
  createPackage('flagged', 'neighbor', getPoint(520, 330), [437, 20, 0]),
  createPackage('open', 'giver', getPoint(120, -60), [10, 0, 4], {
    hasPhoto: true,
  }),
  createPackage('business', 'business', getPoint(-250, 380), [30, 24, 20]),
  createPackage('reserved', 'giver', getPoint(480, -330), [18, 12, 0], {
    ...reserveAs('collector', 0.4),
    hasPhoto: true,
  }),
  createPackage('longText', 'longText', getPoint(-350, -330), [999, 500, 499], {
    ...reserveAs('collector', 0.3),
    note: LONG_TEXT,
    handoverMode: 'in_person',
    pickupHours: { fromMinute: 0, toMinute: 23 * 60 + 59 },
  }),
];

const MESSAGES: [packageName: string, sender: AccountName, text: string][] = [
  ['reserved', 'giver', 'O której będziesz?'],
  ['reserved', 'collector', 'Za kwadrans. Zmieści się w dwóch sakwach?'],
  ['reserved', 'giver', 'Spokojnie, torby są lekkie.'],
  ['longText', 'longText', LONG_TEXT],
  ['longText', 'collector', 'Ok'.padEnd(80, 'k')],
];

async function sendMessages(now: number): Promise<void> {
  const { firestore } = getContextAt(now);
  for (const [index, [packageName, sender, text]] of MESSAGES.entries()) {
    const packageId = getId(packageName);
    const details = await getPackageRefs(firestore, packageId).details.get();
    const sentAt = now - (MESSAGES.length - index) * MINUTE_MS;
    await callAt(sentAt, getId(sender), sendMessageCallable, {
      messageId: getId(`message${index}`),
      packageId,
      reservationId: details.get('reservationId'),
      content: { type: 'text', text },
    });
  }
}

/** The states that only the giver of a package sees. */
async function createGiverNotices(now: number): Promise<void> {
  const context = getContextAt(now);
  for (const name of ['unconfirmed', 'disputed']) {
    await callAt(now, getId('moderator'), markPickedUpCallable, {
      packageId: getId(name),
    });
  }
  await updatePackage(context, getId('disputed'), state =>
    disputePickup(state, getId('neighbor'), now),
  );
  await updatePackage(context, getId('ownHidden'), state =>
    setPackageHidden(state, true, now),
  );
}

/** Runs after `createMachines`. */
export async function createPackages(now: number): Promise<void> {
  for (const demo of PACKAGES) {
    await seedPackage(demo, now);
  }
  for (const { id } of HISTORY) {
    // Saving a package stores the completion that the sweep would apply.
    await updatePackage(getContextAt(now), id, state => state);
  }
  await sendMessages(now);
  await createGiverNotices(now);
  await callAt(now, getId('collector'), logReturnCallable, {
    returnLogId: getId('return'),
    machineId: getId('working'),
    packageIds: [getId('returned')],
    counts: { plastic050: 31, can050: 18, glass100: 6 },
  });
  await callAt(now, getId('neighbor'), reportPackageMissingCallable, {
    packageId: getId('missing'),
  });
  await callAt(now, getId('longText'), blockUserCallable, {
    packageId: getId('blocked'),
    reservationId: null,
  });
}
