import type { Language } from '@kapsel/domain/common';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { FRAMES, type PhoneSettings } from '../preview/phoneSettings';
import { closePhone } from './closePhone';
import { CENTER, getId } from './data/scenarioIds';
import { waitUntilIdle, waitUntilLoaded } from './pageWaits';
import type {
  Capture,
  Scenario,
  ScenarioPhone,
  Step,
  Variant,
} from './scenario.types';
import { updateSettings } from './steps';

// The emulator takes many seconds for a function's first call on a busy computer.
const STEP_TIMEOUT_MS = 60_000;
const DEFAULT_VARIANT: Variant = {
  theme: 'light',
  frame: 'regular',
  textScale: '1',
};
const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { theme: 'dark', frame: 'regular', textScale: '1' },
  { theme: 'dark', frame: 'small', textScale: '1' },
  { theme: 'light', frame: 'small', textScale: '1' },
  { theme: 'light', frame: 'small', textScale: '2' },
];

export interface ScenarioOptions {
  language: Language;
  /** Selects screenshots by name. Steps after the last selected one do not run. */
  filter: RegExp;
  openPhone(
    settings: Partial<PhoneSettings>,
    pageOptions: BrowserContextOptions,
  ): Promise<Page>;
  onCapture(page: Page, name: string): Promise<void>;
}

function getName(
  { screen, state }: Capture,
  { theme, frame, textScale }: Variant,
  language: Language,
): string {
  const name = [screen, state, theme, language, FRAMES[frame].width].join('-');
  return textScale === '1' ? name : `${name}-largeText`;
}

/** The names of the screenshots that `filter` selects from `steps`. */
export function listCaptureNames(
  steps: Step[],
  language: Language,
  filter: RegExp,
): string[] {
  return steps
    .filter(step => typeof step !== 'function')
    .flatMap(step => VARIANTS.map(variant => getName(step, variant, language)))
    .filter(name => filter.test(name));
}

async function applyVariant(phone: ScenarioPhone, variant: Variant) {
  const { width, height } = FRAMES[variant.frame];
  await updateSettings(variant)(phone);
  await phone.page.setViewportSize({ width, height });
  await waitUntilIdle(phone.page);
}

async function captureVariants(
  phone: ScenarioPhone,
  step: Capture,
  { filter, onCapture }: ScenarioOptions,
) {
  if (step.state !== 'loading') {
    await waitUntilLoaded(phone.page);
  }
  let currentVariant = DEFAULT_VARIANT;
  for (const variant of VARIANTS) {
    const name = getName(step, variant, phone.language);
    if (filter.test(name)) {
      currentVariant = variant;
      await applyVariant(phone, variant);
      await step.restoreState?.(phone);
      await onCapture(phone.page, name);
    }
  }
  if (currentVariant !== DEFAULT_VARIANT) {
    await applyVariant(phone, DEFAULT_VARIANT);
  }
}

/** Launches one phone, and switches to each variant at each capture. */
export async function runScenario(
  { account, settings, steps }: Scenario,
  options: ScenarioOptions,
): Promise<void> {
  const { language, filter } = options;
  const stepCount =
    steps.findLastIndex(
      step => listCaptureNames([step], language, filter).length > 0,
    ) + 1;
  if (stepCount === 0) {
    return;
  }
  const page = await options.openPhone(
    {
      login: account ? getId(account) : 'none',
      position: `${CENTER.lat},${CENTER.lng}`,
      language,
      ...settings,
    },
    { deviceScaleFactor: 1, reducedMotion: 'reduce' },
  );
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  try {
    for (const step of steps.slice(0, stepCount)) {
      if (typeof step === 'function') {
        await step({ page, language });
        await waitUntilIdle(page);
      } else {
        await captureVariants({ page, language }, step, options);
      }
    }
  } finally {
    await closePhone(page);
  }
}
