import { describeDecoderContract } from './decoder';
import { describeDeviceContract } from './device';
import { describeEncoderContract } from './encoder';
import { describeFilesContract } from './files';
import type { Harness, HarnessFactory } from './harness';
import { describeKeyValueStoreContract } from './key-value-store';
import { describeCloudLibraryContract, describeMediaLibraryContract } from './media-library';

/** The guarantees of all six interfaces. Each module also runs alone, on a smaller harness. */
export function describeServicesContract(createHarness: HarnessFactory<keyof Harness>): void {
  describeMediaLibraryContract(createHarness);
  describeCloudLibraryContract(createHarness);
  describeEncoderContract(createHarness);
  describeDecoderContract(createHarness);
  describeKeyValueStoreContract(createHarness);
  describeFilesContract(createHarness);
  describeDeviceContract(createHarness);
}
