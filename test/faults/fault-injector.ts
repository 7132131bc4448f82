import { type ErrorCode, PareError } from '@pare/contracts';

import type { CallName, MemorySystem } from '../stand-ins';
import { truncateMemoryFile } from '../stand-ins/media/memory-file';

interface Fault {
  name: CallName;
  code: ErrorCode;
  /** `after` lets the call take effect and then throws. */
  timing: 'before' | 'after';
}

export const FAULTS: Fault[] = [
  { name: 'library.saveAsset', code: 'save-failed', timing: 'before' },
  { name: 'library.saveAsset', code: 'save-failed', timing: 'after' },
  { name: 'library.requestDeletion', code: 'delete-failed', timing: 'before' },
  { name: 'library.requestDeletion', code: 'delete-failed', timing: 'after' },
  { name: 'library.ensureAlbum', code: 'unexpected', timing: 'after' },
  { name: 'library.lookUpAssets', code: 'unexpected', timing: 'before' },
  { name: 'library.findAssetsByToken', code: 'unexpected', timing: 'before' },
  { name: 'library.updateAttributes', code: 'unexpected', timing: 'before' },
  { name: 'library.getAccess', code: 'unexpected', timing: 'before' },
  { name: 'library.open', code: 'download-failed', timing: 'before' },
  { name: 'encoder.start', code: 'encode-failed', timing: 'before' },
  { name: 'encoder.start', code: 'interrupted', timing: 'before' },
  { name: 'decoder.sampleFrames', code: 'decode-failed', timing: 'before' },
  { name: 'store.set', code: 'not-enough-space', timing: 'before' },
  { name: 'store.set', code: 'unexpected', timing: 'after' },
  { name: 'store.remove', code: 'unexpected', timing: 'before' },
  { name: 'store.getMany', code: 'unexpected', timing: 'before' },
  { name: 'store.listKeys', code: 'unexpected', timing: 'before' },
  { name: 'files.getSize', code: 'unexpected', timing: 'before' },
  { name: 'files.computeDigest', code: 'unexpected', timing: 'before' },
  { name: 'files.remove', code: 'unexpected', timing: 'before' },
  { name: 'device.getFreeBytes', code: 'unexpected', timing: 'before' },
  { name: 'device.setKeepAwake', code: 'unexpected', timing: 'before' },
];

/** Resolves when the app, which runs on microtasks, can make no more progress. */
export function drainMicrotasks() {
  return new Promise(setImmediate);
}

/** Makes calls fail, and suspends the app at any call boundary so that an event can land there. */
export class FaultInjector {
  /** Such a file stays until the next launch. */
  hasFailedRemoval = false;
  shouldTruncateNextSave = false;

  private pendingFaults: Fault[] = [];
  private boundaryBudget = Infinity;
  private suspendedCalls: (() => void)[] = [];

  constructor({ intercept, library }: MemorySystem) {
    intercept('*', async ({ name }, proceed) => {
      while (this.boundaryBudget-- <= 0) await this.suspendCall();
      const fault = this.takeFault(name);
      const result = fault?.timing === 'before' ? undefined : await proceed();
      if (name === 'library.saveAsset' && result && this.shouldTruncateNextSave) {
        this.shouldTruncateNextSave = false;
        const file = truncateMemoryFile(library.getAsset(result).getFile(), 100);
        library.updateAsset(result, { bytes: file.size, getFile: () => file });
      }
      while (this.boundaryBudget-- <= 0) await this.suspendCall();
      if (fault) throw new PareError(fault.code, `Injected failure of ${name}`);
      return result;
    });
  }

  addFault(fault: Fault, repeatCount: number) {
    this.pendingFaults.push(...Array(repeatCount).fill(fault));
  }

  clearFaults() {
    this.pendingFaults = [];
    this.shouldTruncateNextSave = false;
  }

  /** Lets the app pass `boundaryCount` starts and ends of calls. */
  async advanceApp(boundaryCount: number) {
    this.boundaryBudget = boundaryCount;
    this.suspendedCalls.splice(0).forEach((resume) => resume());
    await drainMicrotasks();
  }

  private suspendCall() {
    return new Promise<void>((resolve) => this.suspendedCalls.push(resolve));
  }

  private takeFault(name: CallName) {
    const index = this.pendingFaults.findIndex((fault) => fault.name === name);
    if (index === -1) return undefined;
    if (name === 'files.remove') this.hasFailedRemoval = true;
    return this.pendingFaults.splice(index, 1)[0];
  }
}
