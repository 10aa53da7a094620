import {
  ExpressionWrapper,
  PrimitiveValueListNode,
  ValuesNode,
  type Insertable,
  type InsertQueryBuilder,
} from 'kysely';

/**
 * Kysely's `values` for one or more rows of plain values, all with the same columns. `values`
 * looks for an expression in every cell, which takes as long as storing the cell.
 */
export function withRows<Tables, Table extends keyof Tables, Result>(
  insert: InsertQueryBuilder<Tables, Table, Result>,
  rows: readonly Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, Result> {
  const columns = Object.keys(rows[0]) as (keyof Insertable<Tables[Table]> & string)[];
  const lists = rows.map((row) => PrimitiveValueListNode.create(columns.map((name) => row[name])));
  return insert
    .columns(columns as (keyof Tables[Table] & string)[])
    .expression(new ExpressionWrapper(ValuesNode.create(lists)));
}
