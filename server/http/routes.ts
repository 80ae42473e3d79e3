import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { id } from '../../src/api/shapes';
import type { Context } from '../context';

/** A feature's routes. Each needs an active session unless its `config.access` says otherwise. */
export type Routes = FastifyPluginAsyncZod<Context>;

export const idParams = z.object({ id });

export const noContent = { 204: z.undefined().describe('Done') };
