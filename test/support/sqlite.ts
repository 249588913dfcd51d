import initSqlJs from 'sql.js';

const sqlModule = initSqlJs();

/** Real SQLite in memory, optionally opened from the bytes of a database file. */
export async function openTestSqlite(fileBytes?) {
  const database = new (await sqlModule).Database(fileBytes && new Uint8Array(fileBytes));
  const selectRows = (sql, params = []) => database.exec(sql, params)[0]?.values ?? [];
  const sqlite = {
    /** Runs before each of the app's statements, and may throw or stall to inject a fault. */
    beforeStatement: async (_sql) => undefined,
    selectRows,
    countRows: (table) => selectRows(`select count(*) from ${table}`)[0][0],
    /** Discards any open transaction, as SQLite's recovery does after the process is killed. */
    recoverFromKill: () => database.exec('savepoint recovery; rollback'),
    exportFile: () => Buffer.from(database.export()),
    dumpTables: () =>
      Object.fromEntries(
        selectRows("select name from sqlite_master where type = 'table'").map(([name]) => [
          name,
          selectRows(`select * from ${name}`),
        ]),
      ),
    async executeStatement(sql, params) {
      await sqlite.beforeStatement(sql);
      return selectRows(sql, params);
    },
  };
  return sqlite;
}
