import { assertWorkPath, PareError } from '@pare/contracts';
import type { MemoryFile } from './media/memory-file';

/** The device's free space, and the app's work directory. */
export class Disk {
  readonly workFiles = new Map<string, MemoryFile>();
  /** The lowest `freeBytes` since the last `setFreeBytes`. */
  minimumFreeBytes: number;

  constructor(public freeBytes: number) {
    this.minimumFreeBytes = freeBytes;
  }

  setFreeBytes(freeBytes: number): void {
    this.freeBytes = freeBytes;
    this.minimumFreeBytes = freeBytes;
  }

  listWorkPaths(): string[] {
    return [...this.workFiles.keys()];
  }

  allocateBytes(bytes: number): void {
    if (bytes > this.freeBytes) {
      throw new PareError('not-enough-space', `${bytes} bytes needed, ${this.freeBytes} free`);
    }
    this.freeBytes -= bytes;
    this.minimumFreeBytes = Math.min(this.minimumFreeBytes, this.freeBytes);
  }

  releaseBytes(bytes: number): void {
    this.freeBytes += bytes;
  }

  getWorkFile(workPath: string): MemoryFile {
    assertWorkPath(workPath);
    const file = this.workFiles.get(workPath);
    if (!file) throw new PareError('file-missing', 'No file exists at workPath');
    return file;
  }

  writeWorkFile(workPath: string, file: MemoryFile): void {
    this.removeWorkFile(workPath);
    this.allocateBytes(file.size);
    this.workFiles.set(workPath, file);
  }

  removeWorkFile(workPath: string): void {
    assertWorkPath(workPath);
    this.releaseBytes(this.workFiles.get(workPath)?.size ?? 0);
    this.workFiles.delete(workPath);
  }
}
