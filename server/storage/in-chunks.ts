import chunk from 'lodash/chunk';

import { giveWay } from '@/server/give-way';

/** Keeps each statement well under every database's limit on parameters. */
const ROWS_PER_STATEMENT = 500;

export async function inChunks<Item, Row>(
  items: readonly Item[],
  run: (items: Item[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[][] = [];
  for (const part of chunk(items, ROWS_PER_STATEMENT)) {
    if (rows.length > 0) await giveWay();
    rows.push(await run(part));
  }
  return rows.flat();
}
