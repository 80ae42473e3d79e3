import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import { dependencies } from '../../package.json';
import { CLI_DIR, ROOT } from './paths';
import { unlessFresh } from './unlessFresh';

/**
 * What `quote` needs is bundled, since Node takes longer to find and load its many small files than to price a car.
 * Fastify's type provider has to share the bundled zod. The rest stays in node_modules, native modules among it.
 */
const BUNDLED = ['commander', 'csv-parse', 'dayjs', 'decimal.js', 'zod', 'fastify-type-provider-zod'];

/** The sources and some libraries are written for CommonJS. Every chunk sits directly in dist/cli. */
const COMMONJS_GLOBALS = `import { createRequire as __createRequire } from 'node:module';
const require = __createRequire(import.meta.url), __dirname = import.meta.dirname;`;

export function buildCli(): Promise<void> {
  return unlessFresh(CLI_DIR, ['server', 'src'], async () => {
    await rm(CLI_DIR, { recursive: true, force: true });
    await build({
      absWorkingDir: ROOT,
      entryPoints: ['server/cli/main.ts'],
      outdir: CLI_DIR,
      outExtension: { '.js': '.mjs' },
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
      banner: { js: COMMONJS_GLOBALS },
      logLevel: 'warning',
    });
  });
}
