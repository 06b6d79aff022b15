import { rmSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { join } from 'node:path';
import type { InlineConfig, Plugin } from 'vite';
import type { ServerAddress } from './accounts';
import { readLatestMail } from './mailbox';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { compileReactSource, REACT_SOURCE_PATTERN } from './reactCompiler';

const BASE_PATH = '/preview/';
// ".web.js" selects libraries' own browser files. The app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export interface RunningPreview {
  url: string;
  stop(): Promise<void>;
}

const REACT_COMPILER_PLUGIN: Plugin = {
  name: 'react-compiler',
  enforce: 'pre',
  transform: {
    filter: { id: { include: REACT_SOURCE_PATTERN, exclude: /node_modules/ } },
    handler: compileReactSource,
  },
};

function createMailPlugin(mailboxDirectory: string): Plugin {
  async function sendLatestMail(
    _request: IncomingMessage,
    response: ServerResponse,
  ) {
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(await readLatestMail(mailboxDirectory)));
  }
  const path = `${BASE_PATH}latest-mail`;
  return {
    name: 'latest-mail',
    configureServer({ middlewares }) {
      middlewares.use(path, sendLatestMail);
    },
    configurePreviewServer({ middlewares }) {
      middlewares.use(path, sendLatestMail);
    },
  };
}

function buildViteConfig(
  server: ServerAddress,
  port: number,
  isDevelopment: boolean,
): InlineConfig {
  const serverOptions = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '^/(?!preview|$)': { target: server.url, ws: true } },
  };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    configFile: false,
    root: join(ROOT_DIRECTORY, 'dev/preview'),
    base: BASE_PATH,
    cacheDir: join(CACHE_DIRECTORY, 'vite'),
    logLevel: isDevelopment ? 'error' : 'silent',
    define: { __DEV__: isDevelopment, global: 'globalThis' },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { moduleTypes, resolve: { extensions: EXTENSIONS } },
    },
    build: {
      outDir: join(CACHE_DIRECTORY, 'preview', String(port)),
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
    plugins: [REACT_COMPILER_PLUGIN, createMailPlugin(server.mailboxDirectory)],
    server: serverOptions,
    preview: serverOptions,
  };
}

/** Serves the preview from source, reloading on each edit. Other paths go to the API. */
export async function startLivePreview(
  server: ServerAddress,
  port: number,
): Promise<RunningPreview> {
  const vite = await import('vite');
  const viteServer = await (
    await vite.createServer(buildViteConfig(server, port, true))
  ).listen();
  return {
    url: `http://127.0.0.1:${port}${BASE_PATH}`,
    stop: () => viteServer.close(),
  };
}

/** Builds the preview once, with React in production mode, and serves the result. */
export async function startBuiltPreview(
  server: ServerAddress,
  port: number,
  buildPlugins: Plugin[] = [],
): Promise<RunningPreview> {
  const vite = await import('vite');
  const config = buildViteConfig(server, port, false);
  await vite.build(vite.mergeConfig(config, { plugins: buildPlugins }));
  const viteServer = await vite.preview(config);
  return {
    url: `http://127.0.0.1:${port}${BASE_PATH}`,
    async stop() {
      await viteServer.close();
      rmSync(viteServer.config.build.outDir, { recursive: true });
    },
  };
}
