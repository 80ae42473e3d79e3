import { z } from 'zod';
import { feeBand } from '../../src/api/bands/shapes';
import type { Routes } from '../http/routes';
import { listBands } from './bands';

export const bandRoutes: Routes = async (app, { db }) => {
  app.get(
    '/fee-bands',
    {
      schema: {
        summary: "The organisation's fee bands, by market and then by price",
        response: { 200: z.array(feeBand) },
      },
    },
    ({ caller }) => listBands(db, caller.organisationId),
  );
};
