import { execFile } from 'node:child_process';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT, WEB_DIR } from './paths';
import { precompress } from './precompress';
import { unlessFresh } from './unlessFresh';

const PAGE_INPUTS = [
  'index.ts',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'public',
  'scripts/web',
];

export function buildWeb(): Promise<void> {
  return unlessFresh(WEB_DIR, [...PAGE_INPUTS, 'src'], () => buildPage(WEB_DIR, {}));
}

/** Builds the page exactly as the app's, around another root component. */
export function buildWebAround(rootComponent: string, output: string): Promise<void> {
  return unlessFresh(output, [...PAGE_INPUTS, rootComponent], () =>
    buildPage(output, { ROOT_COMPONENT: rootComponent }),
  );
}

async function buildPage(output: string, settings: Record<string, string>): Promise<void> {
  // A server may be serving the output, so it is replaced only by a whole build.
  const draft = `${output}.draft`;
  const expo = [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', draft];
  await promisify(execFile)(process.execPath, expo, {
    cwd: ROOT,
    env: { ...process.env, ...settings, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await rm(path.join(draft, 'metadata.json'));
  await postponeSharedChunk(path.join(draft, 'index.html'));
  // Workbox is slow to load, and a build that is skipped should cost nothing.
  const { addServiceWorker } = await import('./serviceWorker');
  await addServiceWorker(draft);
  await precompress(draft);
  await rm(output, { recursive: true, force: true });
  await rename(draft, output);
}

/** The other half is scripts/web/lazyImport.js. */
async function postponeSharedChunk(page: string): Promise<void> {
  const script = /<script src="([^"]*\/__common-[^"]*)"[^>]*><\/script>/;
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace(script, '<meta name="shared-chunk" content="$1">'));
}
