import { userEvent } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import {
  ADDRESS,
  createOpenPackage,
  createReservedPackage,
  RESERVE_LABEL,
} from './packageSteps';

test('Reserve in the sheet opens the package with its address', async () => {
  const { packageId, position } = await createOpenPackage();
  const phone = await renderApp({ position });
  await userEvent.press(await phone.findByTestId(`map-marker-${packageId}`));

  await userEvent.press(
    await phone.findByRole('button', { name: RESERVE_LABEL }),
  );

  expect(await phone.findByText(ADDRESS)).toBeOnTheScreen();
});

test("the user's reservation stays on the map and leads to its detail", async () => {
  const { collector, position } = await createReservedPackage();
  const phone = await renderApp({ user: collector, position });
  await userEvent.press(
    await phone.findByRole('button', { name: /^Your reservation/ }),
  );

  await userEvent.press(
    await phone.findByRole('button', { name: 'Open your reservation' }),
  );

  expect(await phone.findByText(ADDRESS)).toBeOnTheScreen();
});

test("the sheet of the user's own package offers no Reserve", async () => {
  const { giver, position } = await createOpenPackage();
  const phone = await renderApp({ user: giver, position });

  await userEvent.press(
    await phone.findByRole('button', { name: /^Your package/ }),
  );

  await phone.findByRole('button', { name: 'Open your package' });
  expect(phone.queryByText(RESERVE_LABEL)).not.toBeOnTheScreen();
});
