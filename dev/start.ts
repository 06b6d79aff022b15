/** `npm run dev`: the API, the worker, the SMTP sink, Metro and the browser preview. */
import { join } from 'node:path';
import { loadDemoAgency } from './demo/loadDemoAgency';
import { TEST_LOGINS } from './demo/testLogins';
import { ROOT_DIRECTORY } from './stack/paths';
import { startLivePreview } from './stack/previewServer';
import { findFreePort, SetupError, startProcess } from './stack/processes';
import { DATABASE_URL, startServer } from './stack/server';

const API_PORT = 8000;
const PREVIEW_PORT = 5173;
const METRO_PORT = 8081;

async function startDevelopmentStack(): Promise<void> {
  await Promise.all([API_PORT, PREVIEW_PORT, METRO_PORT].map(findFreePort));
  const server = await startServer({
    databaseUrl: DATABASE_URL,
    apiPort: API_PORT,
    dataDirectory: join(ROOT_DIRECTORY, 'dev'),
    environment: { API_HOST: process.env.API_HOST },
  });
  const metro = startProcess(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      `--port=${METRO_PORT}`,
    ],
    { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const preview = await startLivePreview(server, PREVIEW_PORT);
  await loadDemoAgency(server);

  console.log(
    [
      '',
      'Curbnote is running. Ctrl-C stops it.',
      '',
      `  Preview  http://127.0.0.1:${PREVIEW_PORT}`,
      `  API      ${server.url}`,
      `  Metro    http://localhost:${METRO_PORT}`,
      '',
      'Test logins. The sign-in code appears beside the preview, and in dev/.mailbox/new/.',
      ...TEST_LOGINS.map(
        ({ email, description }) => `  ${email.padEnd(28)}${description}`,
      ),
      '  Any other address signs up a new user.',
      '',
    ].join('\n'),
  );

  const interrupted = new Promise(resolve =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
      process.on(signal, resolve),
    ),
  );
  await Promise.race([
    interrupted,
    ...Object.values(server.processes).map(child => child.exited),
  ]);
  await Promise.all([preview.stop(), metro.stop(), server.stop()]);
}

startDevelopmentStack().then(
  () => process.exit(),
  error => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  },
);
