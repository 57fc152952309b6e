// `npm run dev`: prepares the demo hospital, then runs the server and the app until Ctrl-C.
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { findFreePort } from '../stack/ports';
import { checkPrerequisites, requirePrerequisite } from '../stack/prerequisites';
import {
  DEV_DIRECTORY,
  EXPO_ENVIRONMENT,
  getApiArguments,
  getCeleryArguments,
  getMailSinkArguments,
  getServerEnvironment,
  getWorkerArguments,
  prepareDemoHospital,
  SERVER_DIRECTORY,
} from '../stack/server';
import { createMissingDatabase, DEV_DATABASE_URL } from '../stack/services';
import testLogins from '../test-logins.json';

const DATA_DIRECTORY = path.join(DEV_DIRECTORY, 'data');

async function startDevelopment(isForPhone: boolean): Promise<void> {
  const python = await checkPrerequisites();
  const apiPort = await getPort('API_PORT', 8000);
  const appPort = await getPort('APP_PORT', 8081);
  const smtpPort = await getPort('SMTP_PORT', 1025);

  const storage = {
    databaseUrl: DEV_DATABASE_URL,
    mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
  };
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  await createMissingDatabase(new URL(DEV_DATABASE_URL).pathname.slice(1));
  console.log(await prepareDemoHospital(python, storage));

  function buildServerCommand(name: string, pythonArguments: string[]): ConcurrentlyCommandInput {
    const words = [python, ...pythonArguments].map((word) => `"${word}"`);
    return {
      name,
      command: `exec ${words.join(' ')}`,
      cwd: SERVER_DIRECTORY,
      env: getServerEnvironment({ ...storage, smtpPort }),
    };
  }

  const host = isForPhone ? getLanAddress() : '127.0.0.1';
  const apiUrl = `http://${host}:${apiPort}`;
  const { result } = concurrently(
    [
      buildServerCommand('api', [...getApiArguments(`${host}:${apiPort}`), '--reload']),
      buildServerCommand('worker', getWorkerArguments()),
      buildServerCommand(
        'scheduler',
        getCeleryArguments('beat', `--schedule=${DATA_DIRECTORY}/schedule`),
      ),
      buildServerCommand('mail', getMailSinkArguments(smtpPort)),
      {
        name: 'app',
        command: `expo start dev --port ${appPort} ${isForPhone ? '--dev-client --scheme wardfix --lan' : '--localhost'}`,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );

  console.log(`
  App       http://${isForPhone ? host : 'localhost'}:${appPort}
  API       ${apiUrl}
  Sign in   Tap a test login. Every demo account's password is ${testLogins.password}.
  Mail      Printed here, never sent.
  Stop      Ctrl-C
`);
  await result.catch(() => {
    throw new Error('A process stopped with an error, so the others were stopped. See above.');
  });
}

function getPort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  return requirePrerequisite(
    () => findFreePort(port),
    `Port ${port} is in use. Free it, or set ${variableName}.`,
  );
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('This computer has no IPv4 address that a phone could reach.');
  return address;
}

startDevelopment(process.argv.includes('--phone')).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
