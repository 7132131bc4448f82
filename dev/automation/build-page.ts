import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { createViteConfig } from '../server/vite-config';

/** Builds the preview into a new temporary directory, which the caller removes. */
export async function buildPage(mode: 'development' | 'production'): Promise<string> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'pare-page-'));
  const config = createViteConfig(mode);
  await build({
    ...config,
    // React's development build reports problems that its production build does not.
    define: { ...config.define, 'process.env.NODE_ENV': JSON.stringify(mode) },
    oxc: { jsx: { development: mode === 'development' } },
    logLevel: 'error',
    build: { ...config.build, outDir, minify: false },
  });
  return outDir;
}
