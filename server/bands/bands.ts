import { randomUUID } from 'node:crypto';
import Decimal from 'decimal.js';
import type { FeeBand } from '../../src/api/bands/shapes';
import { STARTER_BANDS } from '../../src/services/pricing/starterBands';
import { flag } from '../database/columns';
import type { Database, Transaction } from '../database/tables';

export async function addStarterBands(trx: Transaction, organisationId: string): Promise<void> {
  const rows = STARTER_BANDS.map((band) => ({
    ...band,
    id: randomUUID(),
    organisationId,
    revision: 1,
    localTaxes: flag(band.localTaxes),
    sample: flag(true),
  }));
  await trx.insertInto('feeBands').values(rows).execute();
}

export async function listBands(db: Database, companyId: string): Promise<FeeBand[]> {
  const rows = await db.selectFrom('feeBands').selectAll().where('organisationId', '=', companyId).execute();
  return rows
    .map(({ organisationId, localTaxes, sample, ...band }) => ({
      ...band,
      companyId: organisationId,
      localTaxes: Boolean(localTaxes),
      sample: Boolean(sample),
    }))
    .sort((a, b) => a.market.localeCompare(b.market) || Decimal(a.minPrice).comparedTo(b.minPrice));
}
