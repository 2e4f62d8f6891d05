import path from 'node:path';
import { parseArgs } from 'node:util';
import { languageSchema } from '@kapsel/domain/common';
import type { Browser } from 'playwright-core';
import { CommandError } from '../../scripts/shared/CommandError';
import { runCommand } from '../../scripts/shared/runCommand';
import { launchBrowser, openPhone } from '../environment/browser';
import { BUILD_DIRECTORY } from '../environment/paths';
import { compilePreview } from '../environment/preview';
import { runWithSweepPaused } from '../seed/sweepPause';
import { createScenarioData, removeScenarioData } from './data/scenarioData';
import { findViolations } from './findViolations';
import { waitForTiles } from './pageWaits';
import { listCaptureNames, runScenario } from './runScenario';
import { SCENARIOS } from './scenarios';
import { connectToPreview, startServices } from './startServices';

// Usage: npm run screenshots -- [filter] [--preview http://127.0.0.1:8090]
// `filter` is a regular expression for file names, such as "^map.*-light-pl-390".
// `--preview` uses a running `npm run dev` instead of starting emulators.

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const LANGUAGES = languageSchema.options;

/** Returns the number of accessibility violations and failed scenarios. */
async function captureScenarios(
  browser: Browser,
  origin: string,
  filter: RegExp,
): Promise<number> {
  let problemCount = 0;
  function reportProblem(name: string, problem: string) {
    problemCount++;
    console.error(`${name}: ${problem}`);
  }

  for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
    await Promise.all(
      LANGUAGES.map(language =>
        runScenario(scenario, {
          language,
          filter,
          openPhone: (...options) => openPhone(browser, origin, ...options),
          async onCapture(page, name) {
            await waitForTiles(page);
            await page.screenshot({
              path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
            });
            console.log(name);
            for (const violation of await findViolations(page)) {
              reportProblem(name, violation);
            }
          },
        }).catch(error =>
          reportProblem(
            `Scenario ${scenarioName} (${language})`,
            String(error),
          ),
        ),
      ),
    );
  }
  return problemCount;
}

runCommand(async addCleanup => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { preview: { type: 'string' } },
  });
  const filter = new RegExp(positionals[0] ?? '');
  const steps = Object.values(SCENARIOS).flatMap(scenario => scenario.steps);
  const names = LANGUAGES.flatMap(language =>
    listCaptureNames(steps, language, filter),
  );
  if (names.length === 0) {
    throw new CommandError(`No screenshot name matches ${filter}.`);
  }

  const origin =
    values.preview?.replace(/\/$/, '') ?? (await startServices(addCleanup));
  await connectToPreview(origin);
  const buildError = await compilePreview(origin);
  if (buildError) {
    throw new CommandError(buildError);
  }
  addCleanup(() => removeScenarioData(Date.now()));
  await runWithSweepPaused(() => createScenarioData(Date.now()));
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  console.log(
    `Capturing ${names.length} screenshots into ${OUTPUT_DIRECTORY}…`,
  );
  const problemCount = await captureScenarios(browser, origin, filter);
  console.log(`Problems: ${problemCount}`);
  return problemCount === 0 ? 0 : 1;
});
