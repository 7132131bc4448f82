import { createServer } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getErrorMessage } from '@pare/contracts';
import { createServer as createViteServer } from 'vite';
import { findMediaTools, openSandbox } from '../services';
import { startPreviewServer } from './preview-server';
import { ensureSampleSandbox } from './sample-library';
import { createViteConfig, REPOSITORY_DIRECTORY } from './vite-config';

async function startPreview(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string', default: '5173' } } });
  await findMediaTools();

  const sandboxDirectory = path.join(REPOSITORY_DIRECTORY, '.sandbox');
  await ensureSampleSandbox(sandboxDirectory);
  const httpServer = createServer();
  const vite = await createViteServer({
    ...createViteConfig('development'),
    server: { middlewareMode: true, hmr: { server: httpServer } },
  });
  const { url } = await startPreviewServer({
    httpServer,
    sandbox: await openSandbox(sandboxDirectory),
    sandboxDirectory,
    servePage: vite.middlewares,
    port: Number(values.port),
  });
  console.log(`Pare is running at ${url}`);
}

startPreview().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
