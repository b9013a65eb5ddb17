import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import type { DatabaseLocation } from '../../src/database/open';
import type { Engine } from '../../src/database/tables';
import { databaseFileIn } from '../../src/settings';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const ENGINES: Engine[] = POSTGRES_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export interface ScratchDatabase {
  location: DatabaseLocation;
  drop: () => Promise<void>;
}

async function runOnPostgres(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: a file in a temporary folder, or a schema of its own at TEST_DATABASE_URL. */
export async function scratchDatabase(engine: Engine): Promise<ScratchDatabase> {
  if (engine === 'sqlite') {
    const folder = mkdtempSync(path.join(tmpdir(), 'insights-'));
    return { location: { file: databaseFileIn(folder) }, drop: async () => rmSync(folder, { recursive: true }) };
  }
  const schema = `scratch_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create schema ${schema}`);
  const url = new URL(POSTGRES_URL ?? '');
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { location: { url: url.href }, drop: () => runOnPostgres(`drop schema ${schema} cascade`) };
}
