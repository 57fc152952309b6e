// The PostgreSQL and Redis servers that development and tests use.
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { createClient } from 'redis';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/wardfix_dev';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

const CONNECTION_TIMEOUT_MS = 5000;

export function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: databaseName }).href;
}

/** Runs `sql` in the `postgres` database and returns the number of rows. */
export async function runMaintenanceSql(sql: string, values: string[] = []): Promise<number> {
  const url = new URL(getDatabaseUrl('postgres'));
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows.length;
  } finally {
    await client.end();
  }
}

export async function createMissingDatabase(name: string, template = 'template1'): Promise<void> {
  if (await runMaintenanceSql('SELECT 1 FROM pg_database WHERE datname = $1', [name])) return;
  await runMaintenanceSql(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceSql(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}

export async function runRedisCommand(...command: string[]): Promise<unknown> {
  const socket = { connectTimeout: CONNECTION_TIMEOUT_MS, reconnectStrategy: false } as const;
  const client = await createClient({ url: REDIS_URL, socket }).connect();
  try {
    return await client.sendCommand(command);
  } finally {
    await client.quit();
  }
}

/** The server prefixes its Redis keys with the name of its database. */
export async function deleteRedisKeys(databaseName: string): Promise<void> {
  const keys = (await runRedisCommand('KEYS', `*${databaseName}:*`)) as string[];
  if (keys.length > 0) await runRedisCommand('DEL', ...keys);
}
