import { chromium, type Page } from '@playwright/test';
import { Command, Option } from 'commander';
import path from 'node:path';
import { signIn } from '../e2e/support/actions';
import { LAUNCH, PHONE } from '../e2e/support/browser';
import { DemoServer } from '../e2e/support/DemoServer';
import { buildCli } from './build/cli';
import { buildWeb } from './build/web';

const LANGUAGE_NAMES = { en: 'English', ms: 'Bahasa Malaysia', zh: '中文' };

interface Options {
  language: (keyof typeof LANGUAGE_NAMES)[];
  scheme: ('light' | 'dark')[];
  width: string[];
  height: string;
  as: 'dealer' | 'admin';
  out: string;
}

/** The default export of a steps file. It starts signed in, once a language; `shot` takes every variant of the screen. */
export type Steps = (tools: {
  page: Page;
  server: DemoServer;
  language: string;
  shot: (name: string) => Promise<void>;
}) => Promise<void>;

async function chooseLanguage(page: Page, name: string): Promise<void> {
  await page.getByRole('tab').last().click();
  await page.getByText(name).click();
  await page.getByRole('tab').first().click();
}

async function takeScreenshots(stepsFile: string | undefined, options: Options): Promise<void> {
  const steps: Steps = stepsFile
    ? ((await import(path.resolve(stepsFile))) as { default: Steps }).default
    : ({ shot }) => shot('calculate');
  await buildCli();
  await buildWeb();
  await using browser = await chromium.launch(LAUNCH);

  for (const language of options.language) {
    await using server = await DemoServer.launch();
    await using page = await browser.newPage({ ...PHONE, baseURL: server.url, deviceScaleFactor: 2 });
    page.on('pageerror', console.error);
    const shot = async (name: string) => {
      for (const width of options.width) {
        await page.setViewportSize({ width: Number(width), height: Number(options.height) });
        for (const colorScheme of options.scheme) {
          await page.emulateMedia({ colorScheme });
          // Paper's transitions run on timers that a screenshot does not wait for.
          await page.waitForTimeout(400);
          const file = path.join(options.out, `${name}-${language}-${colorScheme}-${width}.png`);
          await page.screenshot({ path: file });
          console.log(file);
        }
      }
    };
    await signIn(page, options.as);
    if (language !== 'en') await chooseLanguage(page, LANGUAGE_NAMES[language]);
    await steps({ page, server, language, shot });
  }
}

void new Command('npm run screenshot --')
  .argument('[steps]', 'a .ts file whose default export drives the app; without one, Calculate is taken')
  .addOption(new Option('--language <code...>').choices(Object.keys(LANGUAGE_NAMES)).default(['en']))
  .addOption(new Option('--scheme <name...>').choices(['light', 'dark']).default(['light']))
  .option('--width <points...>', 'of the window', ['360'])
  .option('--height <points>', 'of the window', '740')
  .addOption(new Option('--as <role>').choices(['dealer', 'admin']).default('dealer'))
  .option('--out <folder>', 'for the pictures', 'dist/screenshots')
  .action(takeScreenshots)
  .parseAsync();
