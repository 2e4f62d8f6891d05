import { type ErrorCode, MAX_QUERY_LIMIT } from '@kapsel/domain/common';
import type { Page } from 'playwright-core';
import {
  type DeepLink,
  formatDeepLink,
} from '../../src/libs/utils/deepLink.utils';
import type { PhoneSettings } from '../preview/phoneSettings';
import { getId } from './data/scenarioIds';
import type { Action, Capture, ScenarioPhone } from './scenario.types';
import { getTextPattern, type Text } from './texts';

const FIRESTORE_URL = /\/google\.firestore\.v1\.Firestore\//;

export function captureScreen(
  screen: string,
  state = 'content',
  restoreState?: Action,
): Capture {
  return { screen, state, restoreState };
}

/** Presses the last match, which is the one in the topmost sheet. */
export function pressControl(
  text: Text,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Action {
  return ({ page, language }) =>
    page
      .getByRole(role, { name: getTextPattern(text, language) })
      .last()
      .click();
}

export const selectTab = (text: Text) => pressControl(text, 'tab');
export const goBack = pressControl('common.actions.back');
export const closeSheet = pressControl('common.actions.close');

export function fillField(label: Text, value: string): Action {
  return ({ page, language }) =>
    page
      .getByRole('textbox', { name: getTextPattern(label, language) })
      .last()
      .fill(value);
}

function locateText({ page, language }: ScenarioPhone, text: Text) {
  return page
    .getByText(getTextPattern(text, language))
    .filter({ visible: true })
    .first();
}

export function waitForText(text: Text): Action {
  return phone => locateText(phone, text).waitFor();
}

export function scrollToText(text: Text): Action {
  return phone => locateText(phone, text).scrollIntoViewIfNeeded();
}

export function updateSettings(settings: Partial<PhoneSettings>): Action {
  return ({ page }) =>
    page.evaluate(update => window.phone?.updateSettings(update), settings);
}

export const goOffline = updateSettings({ network: 'offline' });

export function openLink(
  target: DeepLink['target'],
  packageName: string,
): Action {
  const url = formatDeepLink({ target, packageId: getId(packageName) });
  return ({ page }) => page.evaluate(link => window.phone?.openLink(link), url);
}

export function scanBarcode(barcode: string): Action {
  return ({ page }) =>
    page.evaluate(value => window.phone?.scanBarcode(value), barcode);
}

export function attachFile(file: string, openPicker: Action): Action {
  return async phone => {
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      openPicker(phone),
    ]);
    await chooser.setFiles(file);
  };
}

/** Leaves Firestore's new requests unanswered, so that screens keep loading. */
export const stallFirestore: Action = ({ page }) =>
  page.route(FIRESTORE_URL, () => {});

/** Replaces `search` with `replacement` in the JSON of Firestore's new requests. */
export function rewriteFirestoreRequests(
  search: string | RegExp,
  replacement: string,
): Action {
  return ({ page }) =>
    page.route(FIRESTORE_URL, route => {
      const fields = new URLSearchParams(route.request().postData() ?? '');
      const rewrittenFields = new URLSearchParams();
      for (const [name, json] of fields) {
        rewrittenFields.append(name, json.replaceAll(search, replacement));
      }
      return route.continue({
        postData: rewrittenFields.toString() || undefined,
      });
    });
}

/** Raises the limit of each new query to one that the security rules refuse. */
export const failQueries = rewriteFirestoreRequests(
  /"limit":\d+/g,
  `"limit":${MAX_QUERY_LIMIT + 1}`,
);

export function stallCallable(name: string): Action {
  return ({ page }) => page.route(`**/${name}`, () => {});
}

export function answerCallable(name: string, result: object): Action {
  return ({ page }) =>
    page.route(`**/${name}`, route => route.fulfill({ json: { result } }));
}

export function failCallable(
  name: string,
  code: ErrorCode = 'internal',
): Action {
  const error = { status: 'FAILED_PRECONDITION', details: { code } };
  return ({ page }) =>
    page.route(`**/${name}`, route =>
      route.fulfill({ status: 400, json: { error } }),
    );
}
