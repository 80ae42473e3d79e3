import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { startServer } from '../testing/server';
import { temporaryFolder } from '../testing/storage';

async function serveBuild() {
  const parent = await temporaryFolder();
  const webDir = join(parent, 'web');
  await mkdir(join(webDir, '_expo'), { recursive: true });
  await writeFile(join(parent, 'outside.txt'), 'private');
  await writeFile(join(webDir, 'index.html'), 'the page');
  await writeFile(join(webDir, 'sw.js'), 'the worker');
  await writeFile(join(webDir, '_expo/app-1a2b.js'), 'the app');
  await writeFile(join(webDir, '_expo/app-1a2b.js.br'), brotliCompressSync('the app'));
  const { request } = await startServer({ webDir });
  return (path, headers) => request('GET', path, { headers });
}

test('a hashed file goes out compressed, to be kept for a year', async () => {
  const get = await serveBuild();

  const { body, headers } = await get('/_expo/app-1a2b.js', { 'accept-encoding': 'br' });

  expect(String(body)).toBe('the app');
  expect(headers.get('content-encoding')).toBe('br');
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test.each(['/', '/sw.js'])(
  '%s is checked at every use, under a policy that works on plain HTTP',
  async (path) => {
    const { status, headers } = await (await serveBuild())(path);

    expect([status, headers.get('cache-control')]).toEqual([200, 'no-cache']);
    expect(headers.get('content-security-policy')).toContain("default-src 'self';script-src 'self';");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  },
);

test('nothing else is served, and the API stays guarded', async () => {
  const get = await serveBuild();

  expect((await get('/_expo/gone.js')).body).toEqual({ code: 'not_found' });
  expect((await get('/..%2foutside.txt')).status).toBeGreaterThanOrEqual(400);
  expect((await get('/rates')).status).toBe(401);
});
