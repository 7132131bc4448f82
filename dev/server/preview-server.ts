import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { WebSocketServer } from 'ws';
import { APP_SOCKET_PATH, IMPORT_PATH, PANEL_SOCKET_PATH } from '../rpc';
import type { Sandbox } from '../services/sandbox-types';
import { createAppConnectionHandler } from './app-connection';
import { importUpload } from './import-upload';
import { isFromOwnPage } from './request-guard';
import { serveTargets } from './rpc-endpoint';

interface PreviewServerOptions {
  httpServer: Server;
  sandbox: Sandbox;
  sandboxDirectory: string;
  /** Vite's middleware, or a static handler over its build. */
  servePage: RequestHandler;
  /** 0 picks a free port. */
  port: number;
}

interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

function createRequestHandler({
  sandbox,
  sandboxDirectory,
  servePage,
}: PreviewServerOptions): express.Express {
  return express()
    .use((request, response, next) => (isFromOwnPage(request) ? next() : response.sendStatus(403)))
    .use('/sandbox', express.static(sandboxDirectory, { index: false }), (_request, response) =>
      response.sendStatus(404),
    )
    .post(IMPORT_PATH, async (request, response) => {
      const fileName = String(request.query.fileName);
      await importUpload(sandbox, sandboxDirectory, { fileName, content: request });
      response.sendStatus(204);
    })
    .use(servePage);
}

export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const { httpServer, sandbox, port } = options;
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: 0 });
  const handleAppConnection = createAppConnectionHandler(sandbox);

  httpServer.on('request', createRequestHandler(options));
  httpServer.on('upgrade', (request, stream, head) => {
    // Vite's hot-reload socket shares the port and has its own listener.
    if (request.url !== APP_SOCKET_PATH && request.url !== PANEL_SOCKET_PATH) {
      return;
    }
    if (!isFromOwnPage(request)) {
      stream.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      if (request.url === APP_SOCKET_PATH) {
        void handleAppConnection(socket);
      } else {
        socket.on('close', serveTargets(socket, { system: sandbox.system }));
      }
    });
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      socketServer.clients.forEach((socket) => socket.terminate());
      httpServer.close().closeAllConnections();
      await sandbox.terminateRuns();
    },
  };
}
