import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, openSync, readFileSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Template } from './globalSetup';
import { findFreePort } from '../../dev/stack/ports';
import {
  getApiArguments,
  getMailSinkArguments,
  getServerEnvironment,
  getWorkerArguments,
  SERVER_DIRECTORY,
} from '../../dev/stack/server';
import {
  createMissingDatabase,
  deleteRedisKeys,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/stack/services';

const MAIL_TERMINATOR = 'END MESSAGE';

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts an API server, a Celery worker and an SMTP sink, with a database of their own. */
export async function startStack(workerIndex: number) {
  const template: Template = JSON.parse(process.env.E2E_TEMPLATE!);
  const databaseName = `${template.databaseName}_${workerIndex}`;
  const directory = mkdtempSync(path.join(tmpdir(), 'wardfix-e2e-'));
  const mediaDirectory = path.join(directory, 'media');
  const serverLogPath = path.join(directory, 'server.log');
  const mailLogPath = path.join(directory, 'mail.log');
  const [apiPort, smtpPort] = await Promise.all([findFreePort(), findFreePort()]);
  const url = `http://127.0.0.1:${apiPort}`;
  const env = getServerEnvironment({
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory,
    smtpPort,
  });

  function startProcess(pythonArguments: string[], logPath: string) {
    const log = openSync(logPath, 'a');
    const child = spawn(template.python, pythonArguments, {
      cwd: SERVER_DIRECTORY,
      env,
      stdio: ['ignore', log, log],
    });
    return { child, exit: once(child, 'exit') };
  }

  const processes = [
    startProcess(getApiArguments(`127.0.0.1:${apiPort}`), serverLogPath),
    startProcess(getWorkerArguments(), serverLogPath),
    startProcess(getMailSinkArguments(smtpPort), mailLogPath),
  ];

  return {
    url,
    env,
    python: template.python,
    readServerLog: () => readFileSync(serverLogPath, 'utf8'),
    /** The text of every mail delivered since the last reset. */
    listMails: () => readFileSync(mailLogPath, 'utf8').split(MAIL_TERMINATOR).slice(0, -1),

    /** Restores the demo hospital as it was seeded. */
    async reset() {
      await dropDatabase(databaseName);
      await createMissingDatabase(databaseName, template.databaseName);
      cpSync(template.mediaDirectory, mediaDirectory, { recursive: true });
      await expect(async () => expect((await fetch(`${url}/health`)).ok).toBe(true)).toPass({
        timeout: 60_000,
      });
      truncateSync(mailLogPath);
    },

    async stop() {
      for (const { child } of processes) child.kill();
      await Promise.all(processes.map(({ exit }) => exit));
      await dropDatabase(databaseName);
      await deleteRedisKeys(databaseName);
      rmSync(directory, { recursive: true });
    },
  };
}
