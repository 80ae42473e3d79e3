import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

/** A migration must outlive today's table types, so it gets a handle without them. */
export type Migrate = (db: Kysely<unknown>) => Promise<void>;

export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export const primaryKey = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
export const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** A row that belongs to one in `table`, and goes with it. */
export const ownedBy = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');
