import { randomUUID } from 'node:crypto';
import type { Transaction } from '../database/tables';

/** An organisation always has a default profile, so it starts with one in its own name. */
export async function addFirstProfile(trx: Transaction, organisationId: string, name: string): Promise<void> {
  await trx
    .insertInto('companies')
    .values({
      id: randomUUID(),
      organisationId,
      name,
      isDefault: 1,
      bannerCrop: JSON.stringify({ x: 0.5, y: 0.5, scale: 1 }),
      createdAt: new Date().toISOString(),
    })
    .execute();
}
