import { COST_LISTS, FIELD_NAMES } from '../../src/services/text/inputs';

/** A file's columns and, in kebab case, the flags. A region turns OTR on, so that has no switch. */
export const COLUMNS = [
  'market',
  ...FIELD_NAMES.filter((name) => name !== 'otrEnabled'),
  ...COST_LISTS,
] as const;
export type Cells = Partial<Record<(typeof COLUMNS)[number], string>>;
