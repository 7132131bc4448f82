import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';
import { type ErrorCode, getErrorCode, PareError, type Services } from '@pare/contracts';

/** The app's socket holds the sandbox. The panel's socket plays the operating system. */
export const APP_SOCKET_PATH = '/rpc/app';
export const PANEL_SOCKET_PATH = '/rpc/panel';
export const IMPORT_PATH = '/import';

/** The WebSocket close code for an app whose sandbox another page has taken over. */
export const REPLACED_CLOSE_CODE = 4000;

export type RpcTargetName = keyof Services | 'system';

export interface ServerFunctions {
  callMethod(targetName: RpcTargetName, methodName: string, args: unknown[]): Promise<unknown>;
}

export interface PageFunctions {
  emitEvent(targetName: RpcTargetName, event: unknown): void;
}

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: 0,
  encode: (value) => (value instanceof Error ? encode([getErrorCode(value), value.message]) : null),
  decode: (bytes) => new PareError(...(decode(bytes) as [ErrorCode, string])),
});

export const RPC_OPTIONS = {
  serialize: (message: unknown) => encode(message, { extensionCodec, ignoreUndefined: true }),
  deserialize: (bytes: ArrayBuffer | Uint8Array) => decode(bytes, { extensionCodec }),
  // An encoding run or a system prompt can take any length of time.
  timeout: -1,
};
