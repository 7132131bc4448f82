import { existsSync } from 'node:fs';
import path from 'node:path';

const LIVE_STILL_PATTERN = /\.(hei[cf]|jpe?g)$/i;
const LIVE_VIDEO_PATTERN = /\.mov$/i;

interface BatchSource {
  /** As given on the command line. */
  givenPath: string;
  filePath: string;
  pairedVideoPath?: string;
}

/** npm runs scripts in the repository's root, and names the user's directory in `INIT_CWD`. */
export function resolveUserPath(givenPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', givenPath);
}

function removeExtension(filePath: string): string {
  return filePath.slice(0, -path.extname(filePath).length);
}

/** One source per asset, in the given order. A still and a `.mov` with one stem are a Live Photo. */
export function listBatchSources(givenPaths: string[]): BatchSource[] {
  const files = givenPaths.map((givenPath) => ({
    givenPath,
    filePath: resolveUserPath(givenPath),
  }));
  // A missing half is not paired, so that its own line reports it.
  const canPair = (filePath: string, pattern: RegExp): boolean =>
    pattern.test(filePath) && existsSync(filePath);

  const videoPathsByStem = new Map(
    files
      .filter(({ filePath }) => canPair(filePath, LIVE_VIDEO_PATTERN))
      .map(({ filePath }) => [removeExtension(filePath), filePath]),
  );
  const sources = files.map((file) => ({
    ...file,
    pairedVideoPath: canPair(file.filePath, LIVE_STILL_PATTERN)
      ? videoPathsByStem.get(removeExtension(file.filePath))
      : undefined,
  }));
  const pairedVideoPaths = new Set(sources.map((source) => source.pairedVideoPath));
  return sources.filter(({ filePath }) => !pairedVideoPaths.has(filePath));
}
