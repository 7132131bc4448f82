import { getErrorCode, getErrorMessage, PareError } from '@pare/contracts';
import type { CancellationToken } from '@pare/native-media';

const cancelledTokens = new WeakSet<CancellationToken>();

export function createFakeToken(): CancellationToken {
  const token: CancellationToken = {
    name: 'CancellationToken',
    equals: (other) => other === token,
    dispose() {},
    cancel: () => void cancelledTokens.add(token),
  };
  return token;
}

export function throwIfTokenCancelled(token: CancellationToken): void {
  if (cancelledTokens.has(token)) throw new PareError('cancelled', 'token is cancelled');
}

function containsNull(value: unknown): boolean {
  return value === null || (typeof value === 'object' && Object.values(value).some(containsNull));
}

/** Like Nitro, refuses `null` in an argument and passes on only the message of an error. */
export function bridgeMethods<Methods extends object>(methods: Methods): Methods {
  const bridgedMethods = Object.entries(methods).map(([name, method]) => [
    name,
    async (...args: unknown[]): Promise<unknown> => {
      if (containsNull(args)) throw new TypeError(`An argument of ${name} contains null`);
      try {
        return await method(...args);
      } catch (error) {
        throw new Error(`MediaError: [pare:${getErrorCode(error)}] ${getErrorMessage(error)}`);
      }
    },
  ]);
  return Object.fromEntries(bridgedMethods);
}
