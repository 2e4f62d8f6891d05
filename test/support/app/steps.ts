import { act, fireEvent } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { Phone } from '../renderApp';
import { waitUntil } from '../waitUntil';

/** An accessibility click, because `fireEvent` ignores every phone but the latest. */
export function clickElement(element: ReactTestInstance) {
  act(() => element.props.onClick({}));
}

/** Finds and clicks in one tick, since a list may replace its rows right after. */
export async function pressButton(phone: Phone, name: string | RegExp) {
  await waitUntil(`an enabled button named ${name}`, async () => {
    const button = phone.queryByRole('button', { name, disabled: false });
    if (button) {
      clickElement(button);
    }
    return button !== null;
  });
}

export async function pressTab(phone: Phone, name: string) {
  clickElement(await phone.findByRole('tab', { name }));
}

export async function typeText(phone: Phone, label: string, text: string) {
  fireEvent.changeText(await phone.findByLabelText(label), text);
}

/** Cheaper than `waitFor` with `expect`, which formats the element at every failed poll. */
export async function waitUntilAbsent(
  queryElement: () => ReactTestInstance | null,
) {
  await waitUntil(
    `${queryElement} to return null`,
    async () => queryElement() === null,
  );
}
