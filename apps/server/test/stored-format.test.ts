import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { SCHEMA_VERSION } from '../src/database/migrate';
import { freshDatabase, outcome, sales, startServer } from './support/scenario';
import { tablesOf } from './support/sqlite-file';

// Each fixture is a database as one release wrote it, with what that release answered from it. Never remake one: a new
// migration adds the next, and the older ones must still pass.
const FORMATS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

const rowCounts = (file: string) =>
  Object.fromEntries(Object.entries(tablesOf(file)).map(([name, rows]) => [name, rows.length]));

test.each(FORMATS)('a database of format %i opens whole', async (format) => {
  const fixture = path.join(import.meta.dirname, 'fixtures', `format-${format}`);
  const { now, token, replies, appliedSave } = JSON.parse(readFileSync(`${fixture}.json`, 'utf8'));
  const database = (await freshDatabase('sqlite')) as { file: string };
  copyFileSync(`${fixture}.db`, database.file);
  const stored = rowCounts(database.file);
  expect(Object.values(stored)).not.toContain(0);

  const server = await startServer({ database, now });
  expect(rowCounts(database.file)).toMatchObject({ ...stored, migrations: SCHEMA_VERSION });
  const owner = server.client(token);
  for (const [route, reply] of Object.entries<object>(replies))
    expect(await owner.ok('GET', route), route).toMatchObject(reply);

  const { route, saveId, version } = appliedSave;
  expect(await owner.ok('PUT', route, sales(1, { saveId }))).toMatchObject({ version });
  expect(outcome(await owner.send('PUT', route, sales(2, { baseVersion: version })))).toBe('200');
});
