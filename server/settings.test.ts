import { readSettings } from './settings';

test('needs nothing, and takes an empty value for none', () => {
  expect(readSettings({ DATABASE_URL: '', PATH: '/bin' })).toEqual({ LOG_LEVEL: 'warn' });
});

test('reads a list of proxies', () => {
  expect(readSettings({ TRUST_PROXY: 'loopback, 10.0.0.0/8,::1' }).TRUST_PROXY).toEqual([
    'loopback',
    '10.0.0.0/8',
    '::1',
  ]);
});

test.each([
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses or ranges'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL must be silent, error, warn or info'],
  [{ DEMO_PASSWORD: 'x'.repeat(201) }, 'DEMO_PASSWORD must have at most 200 characters'],
])('refuses %p', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
