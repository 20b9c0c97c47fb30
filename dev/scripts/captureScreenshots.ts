import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { number, object, string } from 'yup';

import { createTranslator } from '../../src/lib/localization/createTranslator';
import { LANGUAGES } from '../../src/lib/localization/languages';
import { THEME_PREFERENCES } from '../../src/lib/preferences/preferences';
import { REPOSITORY_DIRECTORY } from '../backend/directories';
import { listMessages } from '../backend/inbox';
import { DEMO_EMAIL } from '../demo/demoLogin';
import { seedDemoAccount } from '../demo/seedDemoAccount';
import { openPreview, PREVIEW_URL } from '../screenshots/openPreview';
import { runScenario } from '../screenshots/runScenario';
import type { Scenario, ScenarioContext, Step } from '../screenshots/scenario';
import { RESTORE_SCENARIO } from '../screenshots/scenarios/restoreScenario';
import { SCREEN_SCENARIOS } from '../screenshots/scenarios/screenScenarios';
import { SETUP_SCENARIO } from '../screenshots/scenarios/setupScenario';
import { STATE_SCENARIOS } from '../screenshots/scenarios/stateScenarios';
import { restoreVault } from '../screenshots/restoreVault';
import { runScript } from './runScript';

// Usage: npm run screenshots -- [name pattern] [--language uk] [--theme nightWatch] [--width 320]

const optionsSchema = object({
  language: string().oneOf(LANGUAGES).default('en'),
  theme: string().oneOf(THEME_PREFERENCES).default('system'),
  width: number().integer().positive().default(390),
  height: number().integer().positive().default(844),
});

function parseOptions() {
  const option = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { language: option, theme: option, width: option, height: option },
  });
  const options = optionsSchema.validateSync({ ...values });
  const directoryName = `${options.language}-${options.width}x${options.height}`;
  return {
    ...options,
    namePattern: new RegExp(positionals.join('|')),
    outputDirectory: path.join(REPOSITORY_DIRECTORY, 'screenshots', directoryName),
  };
}

async function assertDevelopmentServersRunning(): Promise<void> {
  try {
    await Promise.all([fetch(`${PREVIEW_URL}/status`), listMessages(DEMO_EMAIL)]);
  } catch (cause) {
    throw new Error(
      'Metro or the backend is not running. Start `npm run dev` in another terminal.',
      { cause },
    );
  }
}

async function restoreDemoCopy({ preview, email }: ScenarioContext): Promise<void> {
  await restoreVault(preview, await seedDemoAccount(email));
  await preview.page.getByText('Backed up', { exact: true }).waitFor();
  await preview.openTab('Assistant');
  await preview.pressButton('Allow');
  await preview.page.getByLabel('Your question').waitFor();
}

/** Runs the selected `scenarios` on one new device and account. Resolves to the failure count. */
async function runOnNewDevice(
  scenarios: Scenario[],
  options: ReturnType<typeof parseOptions>,
  prepareDevice?: Step,
): Promise<number> {
  const selectedScenarios = scenarios.filter(({ rows }) =>
    rows.some(([screenshotName]) => options.namePattern.test(screenshotName)),
  );
  if (selectedScenarios.length === 0) return 0;

  const preview = await openPreview({ width: options.width, height: options.height });
  try {
    const email = `andrei.${randomUUID().slice(0, 6)}@keelbook.test`;
    const context = { preview, email, t: createTranslator(options.language).t };
    await prepareDevice?.(context);
    let failureCount = 0;
    for (const scenario of selectedScenarios) {
      if (!(await runScenario(scenario, context, options))) failureCount += 1;
    }
    return failureCount;
  } finally {
    await preview.close();
  }
}

runScript(async () => {
  const options = parseOptions();
  const demoScenarios = [...SCREEN_SCENARIOS, ...STATE_SCENARIOS];
  const screenshotNames = [SETUP_SCENARIO, RESTORE_SCENARIO, ...demoScenarios].flatMap(({ rows }) =>
    rows.map(([screenshotName]) => screenshotName),
  );
  if (!screenshotNames.some((screenshotName) => options.namePattern.test(screenshotName))) {
    throw new Error(`${options.namePattern} matches none of: ${screenshotNames.join(', ')}`);
  }
  await assertDevelopmentServersRunning();

  const demoFailureCount = await runOnNewDevice(demoScenarios, options, restoreDemoCopy);
  const setupFailureCount = await runOnNewDevice([SETUP_SCENARIO], options);
  const restoreFailureCount = await runOnNewDevice([RESTORE_SCENARIO], options, ({ email }) =>
    seedDemoAccount(email),
  );
  console.log(`Screenshots are in ${options.outputDirectory}`);
  return demoFailureCount + setupFailureCount + restoreFailureCount === 0 ? 0 : 1;
});
