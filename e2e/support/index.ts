import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { DemoServer } from './DemoServer';
import { watchForFaults } from './faults';

export { expect };
export * from './actions';
export * from './demo';

interface Fixtures {
  /** Environment variables for the server: `test.use({ serverSettings })`. */
  serverSettings: Record<string, string>;
  server: DemoServer;
  /** The test fails unless this is empty at its end. */
  faults: string[];
  /** Another device, with storage of its own. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, use, testInfo) => {
    const server = await DemoServer.launch({ seed: process.env.E2E_SEED, settings: serverSettings });
    await use(server);
    await server[Symbol.asyncDispose]();
    if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach('server', { body: server.output });
  },

  baseURL: ({ server }, use) => use(server.url),

  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  context: async ({ context, server, faults }, use) => {
    await watchForFaults(context, server.url, faults);
    await use(context);
  },

  openDevice: async ({ browser, server, faults }, use) => {
    const devices: BrowserContext[] = [];
    await use(async (options) => {
      const device = await browser.newContext(options);
      devices.push(device);
      await watchForFaults(device, server.url, faults);
      return device.newPage();
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});
