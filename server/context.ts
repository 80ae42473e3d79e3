import { openDatabase, type Storage } from './database/open';
import type { Database } from './database/tables';
import { MediaStore } from './media/MediaStore';

/** What routes, commands and demo data work on. */
export interface Context {
  db: Database;
  media: MediaStore;
}

export async function openContext(storage: Storage): Promise<Context> {
  const db = await openDatabase(storage);
  return { db, media: new MediaStore(db, storage.dataDir) };
}
