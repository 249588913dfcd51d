import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Aggregates a column into one JSON value, which crosses the native boundary far faster than rows. */
export function aggregateArray<Value extends number = number>(
  column: SQLWrapper,
  condition: SQL = sql`true`,
): SQL<Value[]> {
  return sql`json_group_array(${column}) filter (where ${condition})`.mapWith(
    (json: string) => JSON.parse(json) as Value[],
  );
}
