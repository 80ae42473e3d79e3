import { randomUUID } from 'node:crypto';
import { addStarterBands } from '../bands/bands';
import { addFirstProfile } from '../companies/firstProfile';
import type { Database, Transaction } from '../database/tables';

/** Adds an organisation with one branding profile and the starter bands, and gives its id. */
export async function addOrganisation(trx: Transaction, name: string): Promise<string> {
  const id = randomUUID();
  await trx.insertInto('organisations').values({ id, name, createdAt: new Date().toISOString() }).execute();
  await addFirstProfile(trx, id, name);
  await addStarterBands(trx, id);
  return id;
}

/** Whether the database is in use: every account, and all that it saves, belongs to an organisation. */
export async function hasOrganisations(db: Database): Promise<boolean> {
  return Boolean(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst());
}
