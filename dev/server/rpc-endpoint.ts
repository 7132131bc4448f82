import type { Subscribable } from '@pare/contracts';
import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';
import { type PageFunctions, RPC_OPTIONS, type RpcTargetName, type ServerFunctions } from '../rpc';

type RpcTargets = Partial<Record<RpcTargetName, object>>;

function isSubscribable(target: object): target is Subscribable<unknown> {
  return 'subscribe' in target;
}

/** Serves the targets' methods and events over `socket`. Returns the function that stops it. */
export function serveTargets(socket: WebSocket, targets: RpcTargets): () => void {
  const rpc = createBirpc<PageFunctions, ServerFunctions>(
    {
      async callMethod(targetName, methodName, args) {
        const target = targets[targetName];
        const method: unknown = target && Reflect.get(target, methodName);
        if (typeof method !== 'function') {
          throw new Error(`${targetName}.${methodName} is not a method of this endpoint`);
        }
        return method.apply(target, args);
      },
    },
    {
      ...RPC_OPTIONS,
      eventNames: ['emitEvent'],
      post: (bytes: Uint8Array) => socket.send(bytes),
      on: (listener) => socket.on('message', listener),
      off: (listener) => socket.off('message', listener),
    },
  );
  const unsubscribes = Object.entries(targets).flatMap(([targetName, target]) =>
    isSubscribable(target)
      ? [target.subscribe((event) => void rpc.emitEvent(targetName as RpcTargetName, event))]
      : [],
  );
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    rpc.$close();
  };
}
