import initSqlJs from 'sql.js';

class NativeStatement {
  async runAsync(database, values, blobs) {
    this.prepared.bind(Object.assign([], values, blobs));
    return { firstRowValues: this.prepared.step() ? this.prepared.get() : null };
  }

  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }

  getColumnNamesAsync = async () => this.prepared.getColumnNames();
  finalizeAsync = async () => this.prepared.free();
}

class NativeDatabase {
  initAsync = async () => void (this.sqlite = new (await initSqlJs()).Database());
  execAsync = async (sql) => void this.sqlite.exec(sql);
  prepareAsync = async (statement, sql) => void (statement.prepared = this.sqlite.prepare(sql));
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: 'SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
