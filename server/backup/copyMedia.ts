import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../database/tables';
import { MEDIA_FOLDER } from '../media/MediaStore';

/** Copies the files that `db` lists from one data folder to another, and gives the keys of those in neither. */
export async function copyMedia(db: Database, from: string, to: string): Promise<string[]> {
  await mkdir(join(to, MEDIA_FOLDER), { recursive: true });
  const missing = [];
  for (const { key } of await db.selectFrom('media').select('key').execute()) {
    // A key's content never changes, and a copy gets its name only when it is whole.
    const target = join(to, MEDIA_FOLDER, key);
    if (existsSync(target)) continue;
    try {
      await copyFile(join(from, MEDIA_FOLDER, key), `${target}.partial`);
      await rename(`${target}.partial`, target);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      missing.push(key);
    }
  }
  return missing;
}
