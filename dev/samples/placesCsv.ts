import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { parseCoordinates } from '../../domain/coordinateInput';
import type { Point } from '../../domain/geo';
import { placeNameSchema } from '../../domain/placeInput';
import { cleanLine } from '../../domain/text';
import { ConfigError } from '../../server/config';

const REQUIRED_COLUMNS = ['name_he', 'kind', 'lat', 'lng'];

export interface PlaceRow {
  name: string;
  kind: string;
  point: Point;
}

function parseHeader(header: string[]): string[] {
  const columns = header.map((column) => cleanLine(column).toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`the first row must be a UTF-8 header with ${missingColumns.join(', ')}`);
  }
  return columns;
}

function parseRow(record: Record<string, string>, lineNumber: number): PlaceRow {
  const name = placeNameSchema.safeParse(record.name_he).data;
  if (!name) throw new Error(`line ${lineNumber}: name_he must have 2 to 80 characters`);

  const coordinates = `${record.lat} ${record.lng}`;
  const { value: point, error } = parseCoordinates(coordinates);
  if (!point)
    throw new Error(`line ${lineNumber}: lat and lng "${coordinates}" are invalid (${error})`);

  return { name, kind: cleanLine(record.kind ?? '').toLowerCase(), point };
}

export function parsePlacesCsv(text: string): PlaceRow[] {
  const rows = parse<PlaceRow, Record<string, string>>(text, {
    // Spreadsheets use semicolons in locales that write decimal commas.
    delimiter: /[,;\t]/.exec(text)?.[0],
    record_delimiter: ['\r\n', '\n', '\r'],
    columns: parseHeader,
    trim: true,
    relax_quotes: true,
    relax_column_count_less: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (record, { lines }) => parseRow(record, lines),
  });
  if (rows.length === 0) throw new Error('the file has no rows');
  return rows;
}

export async function readPlacesCsv(filePath: string): Promise<PlaceRow[]> {
  try {
    return parsePlacesCsv(
      new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)),
    );
  } catch (error) {
    throw new ConfigError(`--places ${filePath}: ${(error as Error).message}`);
  }
}

export function selectEvenly<Item>(items: Item[], count: number): Item[] {
  const step = Math.max(1, items.length / count);
  const indexes = Array.from({ length: Math.min(count, items.length) }, (_, index) =>
    Math.floor(index * step),
  );
  return indexes.map((index) => items[index] as Item);
}
