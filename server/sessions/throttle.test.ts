import { ACCOUNTS, PASSWORD } from '../../src/api/memory/accounts';
import { startServer } from '../testing/server';

const { email } = ACCOUNTS.dealer;

async function start(options) {
  const server = await startServer(options);
  const attempt = (body, address = '192.0.2.1') =>
    server.request('POST', '/auth/sign-in', { body, headers: { 'x-forwarded-for': address } });
  return { ...server, attempt };
}

async function statusCounts(times, send) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, index) => send(index)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

test.each([email, 'nobody@first.example'])(
  '%s gets ten guesses, even if they come at once',
  async (account) => {
    const { attempt } = await start();

    const counts = await statusCounts(15, (index) =>
      attempt({ email: account + ' '.repeat(index), password: 'wrong' }),
    );

    expect(counts).toEqual({ 401: 10, 429: 5 });
    const right = await attempt({ email: account, password: PASSWORD });
    expect(right.body.code).toBe('too_many_attempts');
    expect(Number(right.headers.get('retry-after'))).toBeGreaterThan(800);
    expect((await attempt({ email: ACCOUNTS.admin.email, password: PASSWORD })).status).toBe(200);
  },
);

test('one address gets a hundred guesses over all accounts', async () => {
  const { attempt } = await start();

  const counts = await statusCounts(102, (index) =>
    attempt({ email: `${index}@first.example`, password: 'wrong' }),
  );

  expect(counts).toEqual({ 401: 100, 429: 2 });
});

test.each([
  ['behind a trusted proxy, a forwarded address is a client of its own', ['127.0.0.1'], 200],
  ['with no proxy, a forwarded address is not believed', undefined, 429],
])('%s', async (_, trustProxy, status) => {
  const { attempt } = await start({ trustProxy });
  await statusCounts(10, () => attempt({ email, password: 'wrong' }));

  expect((await attempt({ email, password: PASSWORD }, '192.0.2.2')).status).toBe(status);
  expect((await attempt({ email, password: PASSWORD }, '192.0.2.2, 192.0.2.1')).status).toBe(429);
});

test('a password change cannot be used to guess', async () => {
  const { signIn, request } = await start();
  const { token } = await signIn('dealer');
  const body = { currentPassword: 'wrong', newPassword: 'a new password' };

  expect(await statusCounts(11, () => request('POST', '/auth/password', { token, body }))).toEqual({
    403: 10,
    429: 1,
  });
});
