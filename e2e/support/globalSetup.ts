import { exec } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { checkPrerequisites } from '../../dev/stack/prerequisites';
import { DEV_DIRECTORY, EXPO_ENVIRONMENT, prepareDemoHospital } from '../../dev/stack/server';
import {
  createMissingDatabase,
  deleteRedisKeys,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/stack/services';

/** The seeded demo hospital that each test starts from a copy of. */
export interface Template {
  python: string;
  databaseName: string;
  mediaDirectory: string;
}

export default async function prepareTestRun() {
  const template: Template = {
    python: await checkPrerequisites(),
    databaseName: `wardfix_e2e_${process.pid}`,
    mediaDirectory: mkdtempSync(path.join(tmpdir(), 'wardfix-e2e-')),
  };
  await Promise.all([seedTemplate(template), exportPreview()]);
  process.env.E2E_TEMPLATE = JSON.stringify(template);

  return async () => {
    await dropDatabase(template.databaseName);
    await deleteRedisKeys(template.databaseName);
    rmSync(template.mediaDirectory, { recursive: true });
  };
}

async function seedTemplate({ python, databaseName, mediaDirectory }: Template) {
  await createMissingDatabase(databaseName);
  await prepareDemoHospital(python, { databaseUrl: getDatabaseUrl(databaseName), mediaDirectory });
}

async function exportPreview() {
  if (process.env.E2E_SKIP_EXPORT) return;
  await promisify(exec)('npx expo export --platform web --no-minify', {
    cwd: DEV_DIRECTORY,
    // With an empty address the app calls the server that served it.
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: '' },
  });
}
