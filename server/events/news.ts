import { randomBytes } from 'node:crypto';
import type { Database } from '../database/tables';

export type Audience = 'everyone' | { organisationId: string } | { userId: string };

/** Tells the audience's open devices that something they cache has changed. Call it in the change's transaction. */
export async function raiseNews(db: Database, to: Audience): Promise<void> {
  const audience = to === 'everyone' ? to : 'userId' in to ? to.userId : to.organisationId;
  // Random rather than counted, so that a stamp is not used again after a restore.
  const stamp = randomBytes(6).toString('base64url');
  await db
    .insertInto('news')
    .values({ audience, stamp })
    .onConflict((conflict) => conflict.column('audience').doUpdateSet({ stamp }))
    .execute();
}
