import AxeBuilder from '@axe-core/playwright';
import { priceVellfire } from './calculateSteps';
import { expect, test } from './support';

test('Calculate, with every option open, has no serious accessibility fault', async ({ page }) => {
  await priceVellfire(page);
  await page.getByRole('switch', { name: 'Include OTR' }).click();
  for (const name of ['More OTR options', 'Maximum bid', 'More options'])
    await page.getByRole('button', { name }).click();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
});
