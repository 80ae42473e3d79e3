import { build } from 'esbuild';
import { statSync } from 'node:fs';
import path from 'node:path';
import { getManifest } from 'workbox-build';
import { ROOT } from './paths';

const LARGE_ASSET_BYTES = 1024 * 1024;

/** Writes sw.js into a built page. It stores every file at install, but for large assets, which it keeps once used. */
export async function addServiceWorker(folder: string): Promise<void> {
  const { manifestEntries = [] } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would skip assets that come from packages, which Metro puts under assets/node_modules.
    globIgnores: ['sw.js', '**/*.{br,gz}'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
  });
  const isLargeAsset = (url: string) =>
    url.startsWith('assets/') && statSync(path.join(folder, url)).size > LARGE_ASSET_BYTES;
  const precached = manifestEntries
    .filter(({ url }) => !isLargeAsset(url))
    .sort((a, b) => a.url.localeCompare(b.url));

  await build({
    entryPoints: [path.join(ROOT, 'scripts/web/serviceWorker.js')],
    outfile: path.join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(precached), 'process.env.NODE_ENV': '"production"' },
  });
}
