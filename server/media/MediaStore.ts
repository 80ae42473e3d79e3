import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../database/tables';

export const MEDIA_FOLDER = 'media';

export interface MediaFile {
  bytes: Uint8Array;
  contentType: string;
  /** The organisation that may read the file; null for any signed-in user. */
  organisationId: string | null;
}

/**
 * Files in the data folder, each under a key that is never used again. Call it outside transactions: `put`
 * before the one that refers to the key, and `remove` after the one that drops it.
 */
export class MediaStore {
  private readonly folder: string;

  constructor(
    private readonly db: Database,
    dataDir: string,
  ) {
    this.folder = join(dataDir, MEDIA_FOLDER);
  }

  async put({ bytes, ...about }: MediaFile): Promise<string> {
    const key = randomUUID();
    await mkdir(this.folder, { recursive: true });
    await writeFile(join(this.folder, key), bytes, { flush: true });
    await this.db
      .insertInto('media')
      .values({ key, ...about })
      .execute();
    return key;
  }

  /** The file, if it exists and that organisation may read it. */
  async read(key: string, readerOrganisationId: string): Promise<MediaFile | undefined> {
    const about = await this.db
      .selectFrom('media')
      .select(['contentType', 'organisationId'])
      .where('key', '=', key)
      .where((row) => row('organisationId', 'is', null).or('organisationId', '=', readerOrganisationId))
      .executeTakeFirst();
    return about && { ...about, bytes: await readFile(join(this.folder, key)) };
  }

  async remove(key: string): Promise<void> {
    const removed = await this.db
      .deleteFrom('media')
      .where('key', '=', key)
      .returning('key')
      .executeTakeFirst();
    if (removed) await rm(join(this.folder, key), { force: true });
  }
}
