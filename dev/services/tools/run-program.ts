import path from 'node:path';
import type { Readable } from 'node:stream';
import { execa } from 'execa';

const REPORTED_LINE_COUNT = 3;

interface ProgramOptions {
  signal?: AbortSignal;
  /** Consumes the standard output, which is never buffered. */
  readOutput?: (stdout: Readable) => Promise<void>;
}

/** The last lines of `stderr`, without the paths that the program echoes. */
function summarizeErrorOutput(stderr: string, programArguments: string[]): string {
  return programArguments
    .filter((argument) => path.isAbsolute(argument))
    .reduce((text, filePath) => text.replaceAll(filePath, '<file>'), stderr)
    .split('\n')
    .filter((line) => line.trim() !== '')
    .slice(-REPORTED_LINE_COUNT)
    .join('; ');
}

/**
 * Runs a media tool without a shell, and resolves with the text that it wrote to file descriptor 3.
 * Pass files by absolute path, which no tool reads as an option or a protocol.
 */
export async function runProgram(
  program: string,
  programArguments: string[],
  { signal, readOutput }: ProgramOptions = {},
): Promise<string> {
  const subprocess = execa(program, programArguments, {
    stdio: ['ignore', 'pipe', 'pipe', 'pipe'],
    buffer: { stdout: false },
    cancelSignal: signal,
    // On SIGTERM, FFmpeg first encodes every frame that it has queued.
    killSignal: 'SIGKILL',
    reject: false,
  });
  const [result] = await Promise.all([subprocess, readOutput?.(subprocess.stdout)]);
  if (result.failed) {
    const status = result.exitCode ?? result.signal ?? result.code;
    const summary = summarizeErrorOutput(result.stderr, programArguments);
    throw new Error(`${program} failed (${status}): ${summary}`);
  }
  return result.stdio[3];
}
