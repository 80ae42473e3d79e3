import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const WEB_DIR = path.join(ROOT, 'dist/web');
export const CLI_DIR = path.join(ROOT, 'dist/cli');
export const CLI = path.join(CLI_DIR, 'main.mjs');

/** Every file under a folder, in a stable order; or the file itself. */
export function filesUnder(place: string): string[] {
  if (statSync(place).isFile()) return [place];
  return readdirSync(place)
    .sort()
    .flatMap((name) => filesUnder(path.join(place, name)));
}
