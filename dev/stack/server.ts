// How development and end-to-end tests run the server's processes.
import { execFile, execFileSync } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { REDIS_URL } from './services';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Keeps the Expo CLI from contacting Expo's services or opening windows. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TELEMETRY: '1',
};

export interface ServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  /** Without it the server sends no mail. */
  smtpPort?: number;
}

export function getServerEnvironment({
  databaseUrl,
  mediaDirectory,
  smtpPort,
}: ServerOptions): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    SECRET_KEY: 'development-secret-key-never-for-production',
    MEDIA_DIRECTORY: mediaDirectory,
    ...(smtpPort && {
      MAIL_SERVER: '127.0.0.1',
      MAIL_PORT: String(smtpPort),
      MAIL_DEFAULT_SENDER: 'wardfix@riverside.example',
    }),
    PYTHONPATH: DEV_DIRECTORY,
    PYTHONUNBUFFERED: '1',
  };
}

/** The interpreter of the server's Poetry environment. Throws if its packages are not installed. */
export function findPython(): string {
  const script = 'import sys, flask_smorest; print(sys.executable)';
  return execFileSync('poetry', ['run', 'python', '-c', script], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  }).trim();
}

/** Migrates the database and seeds it if it has no users. Resolves to what the seeder printed. */
export async function prepareDemoHospital(python: string, options: ServerOptions): Promise<string> {
  const env = getServerEnvironment(options);
  return (await promisify(execFile)(python, ['-m', 'demo_hospital'], { env })).stdout.trim();
}

export function getApiArguments(address: string): string[] {
  return [
    '-m',
    'gunicorn',
    `--bind=${address}`,
    '--workers=1',
    '--graceful-timeout=1',
    'preview_server:create_preview_app()',
  ];
}

export function getCeleryArguments(...command: string[]): string[] {
  return ['-m', 'celery', '--app=wardfix.worker', '--quiet', ...command];
}

export function getWorkerArguments(): string[] {
  return getCeleryArguments(
    'worker',
    '--pool=threads',
    '--concurrency=2',
    '--without-mingle',
    '--without-gossip',
  );
}

/** An SMTP server that prints each mail and delivers none. */
export function getMailSinkArguments(port: number): string[] {
  return ['-m', 'aiosmtpd', '--nosetuid', `--listen=127.0.0.1:${port}`];
}
