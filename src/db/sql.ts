export type SqlValue = string | number | null;

/** The four calls of expo-sqlite that Soak makes, so the same SQL runs wherever SQLite does. */
export type Sql = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
};
