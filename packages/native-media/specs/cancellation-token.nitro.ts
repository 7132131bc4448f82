import type { HybridObject } from 'react-native-nitro-modules';

/**
 * Cancels the one call that it is passed to. The call rejects with `cancelled` and leaves no file,
 * also when the token was cancelled before the call began.
 */
export interface CancellationToken extends HybridObject<{ ios: 'swift'; android: 'kotlin' }> {
  cancel(): void;
}
