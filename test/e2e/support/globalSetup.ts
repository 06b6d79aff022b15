import { startBuiltPreview } from '../../../dev/stack/previewServer';
import { findFreePort } from '../../../dev/stack/processes';
import { startTemporaryServer } from '../../../dev/stack/temporaryServer';

export async function startStack(buildPlugins) {
  const server = await startTemporaryServer();
  const preview = await startBuiltPreview(
    server,
    await findFreePort(),
    buildPlugins,
  ).catch(async error => {
    await server.stop();
    throw error;
  });
  const { url, mailboxDirectory, environment } = server;
  process.env.E2E_STACK = JSON.stringify({
    url,
    mailboxDirectory,
    environment,
    previewUrl: preview.url,
  });
  return async () => {
    await preview.stop();
    await server.stop();
  };
}

export default function startDefaultStack() {
  return startStack([]);
}
