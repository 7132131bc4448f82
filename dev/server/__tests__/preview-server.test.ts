import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer, get } from 'node:http';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createTemporaryDirectory } from '../../../test/support';
import { APP_SOCKET_PATH } from '../../rpc';
import { openSandbox } from '../../services';
import { startPreviewServer } from '../preview-server';

async function startServer() {
  const parentDirectory = createTemporaryDirectory();
  const sandboxDirectory = path.join(parentDirectory, '.sandbox');
  const sandbox = await openSandbox(sandboxDirectory);
  const server = await startPreviewServer({
    httpServer: createServer(),
    sandbox,
    sandboxDirectory,
    servePage: (_request, response) => response.send('page'),
    port: 0,
  });
  onTestFinished(() => server.close());
  return { url: server.url, sandbox, parentDirectory };
}

async function getStatusCode(url, requestPath, headers = {}) {
  const [response] = await once(get(url, { path: requestPath, headers }), 'response');
  response.resume();
  return response.statusCode;
}

describe('the preview server', () => {
  it('serves a sandbox file at its uri', async () => {
    const { url, sandbox } = await startServer();
    await sandbox.services.files.write('output.bin', new Uint8Array(4));

    expect(await getStatusCode(url, await sandbox.services.files.resolveUri('output.bin'))).toBe(
      200,
    );
  });

  it('serves no file outside the sandbox', async () => {
    const { url, parentDirectory } = await startServer();
    await writeFile(path.join(parentDirectory, 'outside.txt'), 'text');

    expect(await getStatusCode(url, '/sandbox/%2e%2e/outside.txt')).toBe(404);
  });

  it.each([
    { host: 'other.example' },
    { origin: 'http://other.example' },
    { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'image' },
  ])('refuses a request with the headers %o', async (headers) => {
    const { url } = await startServer();

    expect(await getStatusCode(url, '/', headers)).toBe(403);
  });

  it('refuses a WebSocket from another origin', async () => {
    const { url } = await startServer();

    const socket = new WebSocket(url + APP_SOCKET_PATH, { origin: 'http://other.example' });

    await expect(once(socket, 'open')).rejects.toThrow('403');
  });
});
