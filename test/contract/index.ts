import { describeDecoderContract } from './decoder';
import { describeDeviceContract } from './device';
import { describeEncoderContract } from './encoder';
import { describeFilesContract } from './files';
import type { Harness, HarnessFactory } from './harness';
import { describeKeyValueStoreContract } from './key-value-store';
import {
  describeCloudLibraryContract,
  describeLibraryDatabaseContract,
  describeMediaLibraryContract,
} from './media-library';

/** What holds on every platform. Each module also runs alone, on a smaller harness. */
export function describeCommonContract(createHarness: HarnessFactory<keyof Harness>): void {
  describeMediaLibraryContract(createHarness);
  describeEncoderContract(createHarness);
  describeDecoderContract(createHarness);
  describeKeyValueStoreContract(createHarness);
  describeFilesContract(createHarness);
  describeDeviceContract(createHarness);
}

/** Adds the guarantees of a library like that of iOS. */
export function describeServicesContract(createHarness: HarnessFactory<keyof Harness>): void {
  describeCommonContract(createHarness);
  describeLibraryDatabaseContract(createHarness);
  describeCloudLibraryContract(createHarness);
}
