import type { Page } from '@playwright/test';
import { credentials, type Who } from './demo';

/** Opens the app if need be, signs in, and waits for the tabs. */
export async function signIn(page: Page, who: Who = 'dealer'): Promise<void> {
  const { email, password } = credentials(who);
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tab').first().waitFor();
}

export async function openTab(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Waits until the service worker has stored the app, as it has on any device in daily use. */
export async function untilInstalled(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Airplane mode. */
export async function goOffline(page: Page): Promise<void> {
  await untilInstalled(page);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}
