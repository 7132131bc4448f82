import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
// The libraries ship their browser implementations as `.web` files. Pare's source has none.
const WEB_FIRST_EXTENSIONS = [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS];
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Without this transform, Reanimated's hooks do nothing in a production build. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /apps\/mobile\/src\/.+\.tsx?$/,
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: REPOSITORY_DIRECTORY,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  const root = path.join(REPOSITORY_DIRECTORY, 'dev/page');
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root,
    mode,
    define,
    configFile: false,
    appType: 'mpa',
    logLevel: 'warn',
    plugins: [createWorkletsPlugin(), react()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: WEB_FIRST_EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: WEB_FIRST_EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define },
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [path.join(root, 'index.html'), path.join(root, 'app.html')],
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
