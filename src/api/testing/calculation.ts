let lastMutation = 0;

/** The sample Vellfire, with only the fields that a script must send. */
export const vellfire = (id, fields = {}) => ({
  id,
  market: 'JP',
  make: 'Toyota',
  model: 'Vellfire',
  year: 2021,
  engineCc: 2494,
  price: '3150000',
  currency: 'JPY',
  rateUsed: '3.05',
  rateUnit: 100,
  rateDate: '2024-01-01',
  freight: '150000',
  insurance: '0',
  cif: '100650.00',
  customsValue: '100650.00',
  importDuty: '30195.00',
  landedCost: '130845.00',
  otrEnabled: false,
  createdAt: atMinute(0),
  updatedAt: atMinute(0),
  ...fields,
});

export const atMinute = (minute) => new Date(Date.UTC(2024, 0, 1, 0, minute)).toISOString();

/** A change that adds `record`, or that edits the stored copy `record` with `fields`. */
export const changeOf = (record, fields = {}) => ({
  mutationId: `mutation-${++lastMutation}`,
  baseRevision: record.revision ?? null,
  record: { ...record, ...fields },
});

export const push = async (api, ...changes) =>
  (await api.calculations.sync({ cursor: null, changes })).results;

/** Adds or edits one record, and gives the stored copy. */
export const save = async (api, record, fields) => (await push(api, changeOf(record, fields)))[0].record;

/** Reads every page after `cursor`. */
export async function pull(api, cursor = null) {
  const page = await api.calculations.sync({ cursor, changes: [] });
  if (!page.hasMore) return page;
  const rest = await pull(api, page.cursor);
  return { ...rest, records: [...page.records, ...rest.records] };
}
