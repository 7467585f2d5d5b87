import initSqlJs from 'sql.js';

const engine = initSqlJs();

/** Real SQLite in memory, behind the calls that the app makes of expo-sqlite. */
export async function openSqlite(file?) {
  const db = new (await engine).Database(file);
  let writesLeft = Infinity;

  return {
    async execAsync(source) {
      db.exec(source);
    },
    async runAsync(source, params) {
      db.run(source, params);
      // The statement has run, so only a rollback can leave the data as it was.
      if (writesLeft-- <= 0) throw new Error('database or disk is full');
    },
    async getAllAsync(source, params = []) {
      const [{ columns, values } = { columns: [], values: [] }] = db.exec(source, params);
      return values.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
    },
    async withTransactionAsync(work) {
      db.exec('BEGIN');
      try {
        await work();
        db.exec('COMMIT');
      } catch (error) {
        db.exec('ROLLBACK');
        throw error;
      }
    },

    /** Makes every write fail, once this many more have gone through. */
    breakWrites({ after = 0 } = {}) {
      writesLeft = after;
    },
    mendWrites() {
      writesLeft = Infinity;
    },
    /** The bytes of the database file. Reading them resets the connection's pragmas. */
    file: () => db.export(),
    close: () => db.close(),
  };
}
