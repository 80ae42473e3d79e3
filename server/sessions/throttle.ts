import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../../src/api/ApiError';
import { normalEmail } from '../../src/api/sessions/rules';

const WINDOW_MS = 15 * 60_000;
/** Counted by address as well, so that a stranger cannot lock a dealer out. */
const FAILURES_AN_ACCOUNT = 10;
const FAILURES_AN_ADDRESS = 100;

/** Runs a password check unless too many have failed lately. Right passwords are not counted. */
type Throttle = (reply: FastifyReply, check: () => Promise<boolean>) => Promise<boolean>;

export async function createThrottle(app: FastifyInstance): Promise<Throttle> {
  await app.register(rateLimit, { global: false, timeWindow: WINDOW_MS });
  const counters = [
    app.createRateLimit({ max: FAILURES_AN_ADDRESS }),
    app.createRateLimit({
      max: FAILURES_AN_ACCOUNT,
      keyGenerator: (request) => `${request.ip} ${accountOf(request)}`,
    }),
  ];

  async function refuseIfSpent(reply: FastifyReply) {
    for (const counter of counters) {
      const count = await counter(reply.request, { increment: false });
      if (count.isAllowed || count.remaining > 0) continue;
      reply.header('retry-after', count.ttlInSeconds);
      throw new ApiError(429, { code: 'too_many_attempts', retryAfterSeconds: count.ttlInSeconds });
    }
  }

  return async (reply, check) => {
    await refuseIfSpent(reply);
    const passed = await check();
    // Guesses sent all at once pass the first test together.
    await refuseIfSpent(reply);
    if (passed) return true;
    reply.log.warn({ address: reply.request.ip }, 'wrong password');
    await Promise.all(counters.map((counter) => counter(reply.request)));
    return false;
  };
}

function accountOf({ caller, body }: FastifyRequest): string {
  return caller ? caller.userId : normalEmail((body as { email: string }).email);
}
