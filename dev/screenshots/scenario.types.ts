import type { Language } from '@kapsel/domain/common';
import type { Page } from 'playwright-core';
import type { PhoneSettings } from '../preview/phoneSettings';
import type { AccountName } from './data/accounts';

export interface ScenarioPhone {
  page: Page;
  language: Language;
}

export type Action = (phone: ScenarioPhone) => Promise<unknown>;

export interface Capture {
  screen: string;
  /** `content` is the screen's main state. A `loading` state may show skeletons. */
  state: string;
  /** Runs before each variant, for a state that a resize interrupts or moves off screen. */
  restoreState?: Action;
}

export type Step = Action | Capture;

/** What one phone does between its launch and its last capture. */
export interface Scenario {
  /** Null starts signed out. */
  account: AccountName | null;
  settings?: Partial<PhoneSettings>;
  steps: Step[];
}

export interface Variant {
  theme: PhoneSettings['theme'];
  frame: PhoneSettings['frame'];
  textScale: PhoneSettings['textScale'];
}
