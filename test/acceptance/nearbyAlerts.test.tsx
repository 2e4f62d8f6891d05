import { saveAlertSubscriptionContract } from '@kapsel/domain/alerts';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { buildAlertSettings } from '../factories/buildAlertSettings';
import { adminFirestore } from '../support/admin';
import { pressButton, pressTab } from '../support/app/steps';
import { callAs } from '../support/callAs';
import { renderApp } from '../support/renderApp';
import {
  createCollector,
  createOpenPackage,
  createPosition,
  RESERVE_LABEL,
} from './packageSteps';

// The emulator starts a process for the trigger when the first event arrives.
const TRIGGER_TIMEOUT_MS = 40_000;

async function openAlertsScreen(options) {
  const phone = await renderApp(options);
  await pressTab(phone, 'My packages');
  await pressButton(phone, /^Notifications/);
  await pressButton(phone, 'Set up nearby alerts');
  return phone;
}

function getStoredSubscription(user) {
  return adminFirestore.doc(`alertSubscriptions/${user.id}`).get();
}

test("a collector who turns on alerts hears of a neighbour's package and opens it", async () => {
  const position = createPosition();
  const phone = await openAlertsScreen({ position });
  const { localNotifications } = phone.device;
  fireEvent(await phone.findByLabelText('Quiet hours'), 'valueChange', false);
  await pressButton(phone, 'Turn on alerts');
  await phone.findByText('Alerts are on');

  await createOpenPackage({
    coordinates: { lat: position.lat + 0.002, lng: position.lng },
  });
  await waitFor(
    () =>
      expect(localNotifications.getDisplayed()).toMatchObject([
        { title: 'New package nearby' },
      ]),
    { timeout: TRIGGER_TIMEOUT_MS },
  );
  localNotifications.tap(localNotifications.getDisplayed()[0]);

  expect(
    await phone.findByRole('button', { name: RESERVE_LABEL }),
  ).toBeEnabled();
});

describe('a saved subscription', () => {
  async function openSavedSubscription() {
    const user = await createCollector();
    await callAs(
      user,
      saveAlertSubscriptionContract,
      buildAlertSettings({ center: createPosition() }),
    );
    return openAlertsScreen({ user });
  }

  test('takes a new radius', async () => {
    const phone = await openSavedSubscription();

    fireEvent.press(
      await phone.findByRole('checkbox', { name: /^Radius: 5\skm$/ }),
    );
    await pressButton(phone, 'Save changes');

    await phone.findByText('Alerts saved');
    expect((await getStoredSubscription(phone.user)).get('radiusMeters')).toBe(
      5000,
    );
  });

  test('is deleted by turning alerts off', async () => {
    const phone = await openSavedSubscription();

    await pressButton(phone, 'Turn off alerts');
    await pressButton(phone, 'Turn off');

    await phone.findByRole('button', { name: 'Turn on alerts' });
    expect((await getStoredSubscription(phone.user)).exists).toBe(false);
  });
});
