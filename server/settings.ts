import { isIP } from 'node:net';
import { z } from 'zod';
import { LIMITS } from '../src/api/limits';

const { max } = LIMITS.passwordLength;

const isProxy = (entry: string) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(entry) || isIP(entry.replace(/\/\d{1,3}$/, '')) > 0;

const settings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DEMO_PASSWORD: z.string().max(max, `must have at most ${max} characters`).optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('warn'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((list) => list.every(isProxy), 'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8')
    .optional(),
  WEB_DIR: z.string().optional(),
});

/** Reads the environment, in which an empty value counts as none. An error never repeats a value: it may be a secret. */
export function readSettings(environment: Record<string, string | undefined>): z.infer<typeof settings> {
  const result = settings.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '));
}
