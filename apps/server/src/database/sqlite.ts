import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver, type DatabaseConnection, type Dialect } from 'kysely';
import { LRUCache } from 'lru-cache';

export const IN_MEMORY = ':memory:';

/** Takes the write lock at the start, so that another process on the file makes a transaction wait and not fail. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite gives its journal files the mode of the main one. */
function createPrivately(file: string): void {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

export function sqliteDialect(file: string): Dialect {
  if (file !== IN_MEMORY) createPrivately(file);
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // In pages. A longer log means that a page written many times is copied back once.
  connection.pragma('wal_autocheckpoint = 4000');
  // In kibibytes. The operating system caches the file already.
  connection.pragma('cache_size = -2000');

  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 200_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => connection.prepare(text),
  });
  const database = {
    prepare: (text: string) => statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  return Object.assign(new SqliteDialect({ database }), { createDriver: () => new ImmediateDriver({ database }) });
}
