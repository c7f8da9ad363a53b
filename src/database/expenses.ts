import type {SqlReader} from './Database';

export async function listCachedExpenseCategories(sql: SqlReader): Promise<string[]> {
  const rows = await sql.query<{category: string}>(
    `SELECT DISTINCT data ->> 'category' AS category FROM records WHERE collection = 'expenses'`,
  );
  return rows.map(row => row.category);
}
