import Sqlite from 'better-sqlite3';

/** Every row of every table of a database file, which must pass SQLite's own checks. */
export function tablesOf(file: string): Record<string, any[]> {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    const faults = [database.pragma('integrity_check', { simple: true }), database.pragma('foreign_key_check')].flat();
    if (faults.join() !== 'ok') throw new Error(`${file} is damaged: ${JSON.stringify(faults)}`);
    const names = database.prepare("select name from sqlite_schema where type = 'table'").pluck().all() as string[];
    return Object.fromEntries(names.map((name) => [name, database.prepare(`select * from "${name}"`).all()]));
  } finally {
    database.close();
  }
}
