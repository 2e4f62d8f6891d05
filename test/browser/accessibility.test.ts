import {
  createScenarioData,
  removeScenarioData,
} from '../../dev/screenshots/data/scenarioData';
import { findOverflowingText } from '../../dev/screenshots/findOverflowingText';
import { findViolations } from '../../dev/screenshots/findViolations';
import {
  listCaptureNames,
  runScenario,
} from '../../dev/screenshots/runScenario';
import { SCENARIOS } from '../../dev/screenshots/scenarios';
import { getContextAt } from '../../dev/seed/seedContext';
import { setUpPreview } from './support/setUpPreview';

// `npm run screenshots` checks the other states, themes, languages and sizes.
const MAIN_STATES = /-content-light-pl-(390|320-largeText)$/;

const preview = setUpPreview();

beforeAll(() => createScenarioData(Date.now()));
afterAll(async () => {
  await removeScenarioData(Date.now());
  await getContextAt(Date.now()).firestore.terminate();
});

const mainScenarios = Object.entries(SCENARIOS).filter(
  ([, { steps }]) => listCaptureNames(steps, 'pl', MAIN_STATES).length > 0,
);

test.each(mainScenarios)(
  'the screens of scenario %s have no accessibility violation',
  async (_, scenario) => {
    const violations: string[] = [];

    await runScenario(scenario, {
      language: 'pl',
      filter: MAIN_STATES,
      openPhone: preview.openPhone,
      async onCapture(page, name) {
        // The text size changes only the layout.
        const screenViolations = name.endsWith('largeText')
          ? await findOverflowingText(page)
          : await findViolations(page);
        violations.push(
          ...screenViolations.map(violation => `${name}: ${violation}`),
        );
      },
    });

    expect(violations).toEqual([]);
  },
);
