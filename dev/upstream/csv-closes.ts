import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { ClosesSource } from './closes-source';

const rowsSchema = z.array(z.object({ date: z.iso.date(), close: z.coerce.number() }));

/** Loads every SYMBOL.csv in `directory`. Each has the columns date and close, oldest first. */
export function loadCsvCloses(directory: string): ClosesSource {
  const closesBySymbol = new Map(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.csv'))
      .map((fileName) => [
        path.basename(fileName, '.csv'),
        rowsSchema.parse(parse(readFileSync(path.join(directory, fileName)), { columns: true })),
      ]),
  );
  return (symbol, today) => (closesBySymbol.get(symbol) ?? []).filter(({ date }) => date < today);
}
