import { randomUUID } from 'node:crypto';
import { addStarterBands } from '../bands/bands';
import { addFirstProfile } from '../companies/firstProfile';
import type { Transaction } from '../database/tables';

/** Adds an organisation with one branding profile and the starter bands, and gives its id. */
export async function addOrganisation(trx: Transaction, name: string): Promise<string> {
  const id = randomUUID();
  await trx.insertInto('organisations').values({ id, name, createdAt: new Date().toISOString() }).execute();
  await addFirstProfile(trx, id, name);
  await addStarterBands(trx, id);
  return id;
}
