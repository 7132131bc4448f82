import { createEmitter } from '@pare/contracts';
import { createBirpc } from 'birpc';
import { type PageFunctions, RPC_OPTIONS, type RpcTargetName, type ServerFunctions } from '../rpc';

interface RpcClient {
  socket: WebSocket;
  /** An object whose methods run on the server, and whose `subscribe` receives its events. */
  createProxy<Target extends object>(
    targetName: RpcTargetName,
    localMethods?: Partial<Target>,
  ): Target;
}

export async function connectToServer(socketPath: string): Promise<RpcClient> {
  const socket = new WebSocket(`ws://${location.host}${socketPath}`);
  socket.binaryType = 'arraybuffer';
  const events = createEmitter<{ targetName: RpcTargetName; event: unknown }>();
  const rpc = createBirpc<ServerFunctions, PageFunctions>(
    { emitEvent: (targetName, event) => events.emit({ targetName, event }) },
    {
      ...RPC_OPTIONS,
      post: (bytes: Uint8Array) => socket.send(bytes),
      on: (listener) => socket.addEventListener('message', ({ data }) => listener(data)),
    },
  );
  await new Promise((resolve) => socket.addEventListener('open', resolve));

  function createProxy<Target extends object>(
    targetName: RpcTargetName,
    localMethods?: Partial<Target>,
  ): Target {
    function subscribe(listener: (event: unknown) => void): () => void {
      return events.subscribe((message) => {
        if (message.targetName === targetName) {
          listener(message.event);
        }
      });
    }
    return new Proxy({ subscribe, ...localMethods } as Target, {
      get: (target, methodName: string) =>
        Reflect.get(target, methodName) ??
        ((...args: unknown[]) => rpc.callMethod(targetName, methodName, args)),
    });
  }
  return { socket, createProxy };
}
