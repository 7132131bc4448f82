import { readFile } from 'node:fs/promises';
import type { SourceMapPayload } from 'node:module';
import path from 'node:path';
import { execa } from 'execa';
import { APP_DIRECTORY } from './paths';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  filePath: string;
  /** Its `sources` are the absolute paths of the bundled modules. */
  sourceMap: SourceMapPayload;
}

export interface AutolinkingConfig {
  project: { android: object | null; ios: object | null };
  dependencies: Record<
    string,
    { root: string; platforms: { ios: object | null; android: { sourceDir: string } | null } }
  >;
}

const runInApp = execa({ cwd: APP_DIRECTORY, preferLocal: true });

export async function readAutolinkingConfig(): Promise<AutolinkingConfig> {
  return JSON.parse((await runInApp`react-native config`).stdout);
}

/** Like the Xcode and Gradle builds, leaves minification to Hermes. */
export async function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): Promise<ReleaseBundle> {
  const filePath = path.join(outputDirectory, `${platform}.js`);
  const mapPath = `${filePath}.map`;
  await runInApp`react-native bundle --platform ${platform} --entry-file index.js
    --dev false --minify false --bundle-output ${filePath} --sourcemap-output ${mapPath}`;
  return { filePath, sourceMap: JSON.parse(await readFile(mapPath, 'utf8')) };
}
