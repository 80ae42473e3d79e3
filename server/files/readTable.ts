import { parse } from 'csv-parse/sync';
import { readFile, stat } from 'node:fs/promises';
import { bareName } from '../../src/services/text/tidy';

const MAX_MEGABYTES = 20;
const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 20;

/**
 * The rows of a CSV file, by column name. The header is the first row that names a known column, in any case or
 * spacing. An unknown column is refused, since it may be a misspelt one whose figures would go uncounted.
 */
export async function readTable<Column extends string>(file: string, columns: readonly Column[]) {
  if ((await stat(file)).size > MAX_MEGABYTES * 2 ** 20)
    throw new Error(`${file} is over ${MAX_MEGABYTES} MB`);
  if (/\.xlsx?$/i.test(file)) throw new Error(`${file} is a workbook: save it as CSV`);
  const bytes = await readFile(file);
  const byName = new Map(columns.map((column) => [bareName(column), column]));
  const known = (cells: string[]) => cells.filter((cell) => byName.has(bareName(cell))).length;
  const split = (delimiter: string, to?: number) =>
    parse(bytes, {
      delimiter,
      to,
      bom: true,
      relax_column_count: true,
      relax_quotes: true,
      record_delimiter: ['\r\n', '\n', '\r'],
    });

  const delimiter = SEPARATORS.find((separator) =>
    split(separator, HEADER_WITHIN_ROWS).some((row) => known(row) > 1),
  );
  if (!delimiter) throw new Error(`${file} has no header row. Its columns can be: ${columns.join(', ')}`);
  const rows = split(delimiter);
  const headerAt = rows.findIndex((row) => known(row) > 1);
  const header = (rows[headerAt] ?? []).map((cell) => {
    const column = byName.get(bareName(cell));
    if (!column && cell.trim()) throw new Error(`${file}: "${cell}" is not one of: ${columns.join(', ')}`);
    return column;
  });
  const repeated = header.find((column, at) => column && header.indexOf(column) !== at);
  if (repeated) throw new Error(`${file} has two "${repeated}" columns`);

  return rows.flatMap((cells, at) => {
    const filled = cells.flatMap((cell, index) => (cell.trim() ? [[header[index], cell] as const] : []));
    if (at <= headerAt || filled.length === 0) return [];
    if (filled.some(([column]) => !column)) {
      throw new Error(
        `${file}, row ${at + 1}: a value has no column. Put quotes around numbers that hold "${delimiter}"`,
      );
    }
    return [{ row: at + 1, cells: Object.fromEntries(filled) as Partial<Record<Column, string>> }];
  });
}
