import { syncAnswer, syncEnvelope } from '../../src/api/calculations/shapes';
import type { Routes } from '../http/routes';
import { syncCalculations } from './sync';

/** Room for a full batch of the largest records. */
const BODY_BYTES = 8 * 1024 * 1024;

export const calculationRoutes: Routes = async (app, { db }) => {
  app.post(
    '/calculations/sync',
    {
      bodyLimit: BODY_BYTES,
      schema: {
        summary: "Store the user's changes in order, and read what changed since the cursor",
        body: syncEnvelope,
        response: { 200: syncAnswer },
      },
      // Records were checked on their way in, and go out as they were saved.
      serializerCompiler: () => JSON.stringify,
    },
    ({ caller, body }) => syncCalculations(db, caller, body),
  );
};
