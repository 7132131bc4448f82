import type { WebSocket } from 'ws';
import { REPLACED_CLOSE_CODE } from '../rpc';
import type { Sandbox } from '../services/sandbox-types';
import { serveTargets } from './rpc-endpoint';

/** Gives the sandbox to the newest page, and terminates the runs of a page that loses it. */
export function createAppConnectionHandler(sandbox: Sandbox): (socket: WebSocket) => Promise<void> {
  let releaseSandbox = (): Promise<void> => Promise.resolve();

  return async function handleConnection(socket) {
    // The page's first calls wait in the socket until the previous page's runs have ended.
    socket.pause();
    const previousRelease = releaseSandbox();
    const stopServing = serveTargets(socket, sandbox.services);

    async function endRuns(): Promise<void> {
      stopServing();
      socket.close(REPLACED_CLOSE_CODE);
      await previousRelease;
      await sandbox.terminateRuns();
    }
    let release: Promise<void> | undefined;
    const releaseOnce = (): Promise<void> => (release ??= endRuns());
    releaseSandbox = releaseOnce;
    socket.on('close', releaseOnce);

    await previousRelease;
    socket.resume();
  };
}
