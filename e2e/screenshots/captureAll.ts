// `npm run screenshots -- [tour…] [--variant name]`: saves PNGs to e2e/output/screenshots/.
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { createDemoRecords } from '@mastrino/dev/demo/demoRecords';
import { OUTPUT_DIRECTORY, startEnvironment, type Environment } from '../support/environment';
import { SMALL_VIEWPORT, type PhoneOptions } from '../support/Phone';
import type { TourContext } from './tour';

const VARIANTS: Record<string, PhoneOptions> = {
  'en-light': { language: 'en', colorScheme: 'light' },
  'it-dark': { language: 'it', colorScheme: 'dark' },
  'en-dark-small': { language: 'en', colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  'it-light-small': { language: 'it', colorScheme: 'light', viewport: SMALL_VIEWPORT },
};
const TOURS_DIRECTORY = join(__dirname, 'tours');
const SCREENSHOT_DIRECTORY = join(OUTPUT_DIRECTORY, 'screenshots');
const ANIMATION_MS = 500;

let accountCount = 0;

async function captureTour(
  environment: Environment,
  tourName: string,
  variantName: string,
): Promise<void> {
  const { runTour } = (await import(`./tours/${tourName}.ts`)) as {
    runTour(context: TourContext): Promise<void>;
  };
  const phone = await environment.openPhone(undefined, VARIANTS[variantName]);

  async function captureScreen(name: string) {
    await phone.page.mouse.move(0, 0);
    await phone.page.waitForTimeout(ANIMATION_MS);
    await phone.page.screenshot({
      path: join(SCREENSHOT_DIRECTORY, variantName, `${tourName}-${name}.png`),
      style: '[data-testid="preview-controls"] { display: none }',
    });
  }

  async function signIn(records = createDemoRecords()) {
    const account = await environment.createAccount(
      records,
      `neri${++accountCount}@mastrino.example`,
    );
    await phone.signIn(account);
    return account;
  }

  try {
    await runTour({ phone, t: phone.t, server: environment.server, signIn, captureScreen });
    if (phone.consoleProblems.length > 0)
      throw new Error(`The console reported:\n${phone.consoleProblems.join('\n')}`);
  } catch (error) {
    await captureScreen('failure');
    console.error(`Tour ${tourName} failed in variant ${variantName}:`, error);
    process.exitCode = 1;
  }
  await phone.page.context().close();
}

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true } },
  });
  const tourNames =
    positionals.length > 0
      ? positionals
      : readdirSync(TOURS_DIRECTORY).map((file) => basename(file, '.ts'));
  const environment = await startEnvironment();
  try {
    for (const variantName of values.variant ?? Object.keys(VARIANTS)) {
      for (const tourName of tourNames) await captureTour(environment, tourName, variantName);
    }
  } finally {
    await environment.stop();
  }
  console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}`);
}

void captureScreenshots();
