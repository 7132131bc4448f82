import { describe } from 'vitest';
import { describeAccess } from './access';
import type { LibraryHarnessFactory } from './library-harness';
import { describeReading } from './reading';
import { describeWriting } from './writing';

export { describeCloudLibraryContract } from './cloud';
export { describeLibraryDatabaseContract } from './database';
export { describeFingerprintContract } from './fingerprint';

export function describeMediaLibraryContract(createHarness: LibraryHarnessFactory): void {
  describe('MediaLibrary', () => {
    describeAccess(createHarness);
    describeReading(createHarness);
    describeWriting(createHarness);
  });
}
