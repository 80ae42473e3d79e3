import { z } from 'zod';
import { exchangeRate } from '../../src/api/rates/shapes';
import { CURRENCIES } from '../../src/api/vocabulary';
import { malaysianDay } from '../../src/services/text/days';
import type { Routes } from '../http/routes';

/** How many rates of each currency are listed up to today, the one in force among them. */
const RECENT = 12;

export const rateRoutes: Routes = async (app, { db }) => {
  app.get(
    '/rates',
    {
      schema: {
        summary: 'Recent and future customs rates, newest first',
        response: { 200: z.array(exchangeRate) },
      },
    },
    async () => {
      const today = malaysianDay(Date.now());
      const recent = CURRENCIES.map((currency) =>
        db
          .selectFrom('rates')
          .select('id')
          .where('currency', '=', currency)
          .where('effectiveFrom', '<=', today)
          .orderBy('effectiveFrom', 'desc')
          .limit(RECENT),
      );
      const rows = await db
        .selectFrom('rates')
        .selectAll()
        .where((row) =>
          row.or([row('effectiveFrom', '>', today), ...recent.map((ids) => row('id', 'in', ids))]),
        )
        .orderBy('effectiveFrom', 'desc')
        .orderBy('currency')
        .execute();
      return rows.map((row) => ({ ...row, sample: Boolean(row.sample) }));
    },
  );
};
