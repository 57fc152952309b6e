import { findPython } from './server';
import { DEV_DATABASE_URL, REDIS_URL, runMaintenanceSql, runRedisCommand } from './services';

/** Resolves to the result of `check`. If it fails, rejects with `advice` and the cause. */
export async function requirePrerequisite<Result>(
  check: () => Result | Promise<Result>,
  advice: string,
): Promise<Result> {
  try {
    return await check();
  } catch (error) {
    throw new Error(`${advice}\nCause: ${String(error).trim()}`);
  }
}

/** Checks PostgreSQL, Redis and the server's packages, and resolves to the server's interpreter. */
export async function checkPrerequisites(): Promise<string> {
  await requirePrerequisite(
    () => runMaintenanceSql('SELECT 1'),
    `Cannot connect to PostgreSQL at ${new URL(DEV_DATABASE_URL).host}. Start it, or set DATABASE_URL, for example to postgresql://user:password@127.0.0.1:5432/wardfix_dev.`,
  );
  await requirePrerequisite(
    () => runRedisCommand('PING'),
    `Cannot connect to Redis at ${new URL(REDIS_URL).host}. Start it, or set REDIS_URL.`,
  );
  return requirePrerequisite(
    findPython,
    'The server’s packages are missing. Install Poetry, then run: poetry -C server install',
  );
}
