export interface EncodeTask {
  sourcePath: string;
  outputPath: string;
  signal: AbortSignal;
  /** 0 to 1. */
  onProgress(progress: number): void;
}
