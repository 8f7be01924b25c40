import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import { say } from '../log.ts';
import { migrationFolders } from '../paths.ts';
import { messageOf, StartupError } from '../startup-error.ts';

export interface Migration {
  name: string;
  sql: string;
}

export async function readMigrations(folders = migrationFolders): Promise<Migration[]> {
  const migrations: Migration[] = [];
  for (const folder of folders) {
    for (const name of (await readdir(folder)).filter((file) => file.endsWith('.sql')).sort()) {
      migrations.push({ name, sql: await readFile(join(folder, name), 'utf8') });
    }
  }
  return migrations;
}

function checksum({ sql }: Migration): string {
  return createHash('sha256').update(sql).digest('hex');
}

async function applyMissing(client: pg.ClientBase, migrations: Migration[]): Promise<void> {
  await client.query(`
    select pg_advisory_xact_lock(hashtext('virtual-queue migrations'));
    create schema if not exists embedded;
    create table if not exists embedded.migrations (name text primary key, checksum text not null);
    alter table embedded.migrations enable row level security`);
  const applied = await client.query<{ name: string; checksum: string }>('select * from embedded.migrations');

  const stranger = applied.rows.find(
    (row) => !migrations.some((migration) => migration.name === row.name && checksum(migration) === row.checksum),
  );
  if (stranger) {
    throw new Error(`another version of Virtual Queue made it (${stranger.name}). Run that version, or use other data`);
  }

  for (const migration of migrations.filter(({ name }) => !applied.rows.some((row) => row.name === name))) {
    say(`Applying ${migration.name}…`);
    await client.query(migration.sql);
    await client.query('insert into embedded.migrations values ($1, $2)', [migration.name, checksum(migration)]);
  }
}

/** Applies what the database lacks, all or nothing. */
export async function migrate(owner: pg.Pool, migrations?: Migration[]): Promise<void> {
  const client = await owner.connect();
  try {
    await client.query('begin');
    await applyMissing(client, migrations ?? (await readMigrations()));
    await client.query('commit');
  } catch (error) {
    throw new StartupError(`Cannot prepare the database: ${messageOf(error)}.`, { cause: error });
  } finally {
    // Closing it rolls back whatever was not committed.
    client.release(true);
  }
}
