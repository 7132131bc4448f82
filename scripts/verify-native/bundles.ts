import { SourceMap } from 'node:module';
import path from 'node:path';
import { execa } from 'execa';
import { REPOSITORY_ROOT } from '../app-project/paths';
import {
  type AutolinkingConfig,
  buildReleaseBundle,
  PLATFORMS,
  type ReleaseBundle,
} from '../app-project/react-native-cli';
import { listComponents } from '../notices/components';
import { createNoticeFiles } from '../notices/notice-files';
import { assertNoProblems, type Check } from './check';
import { findMissingGlobals } from './hermes-globals';
import { isReviewedUse } from './reviewed-globals';
import { readText } from './source-files';

const HERMESC = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const DEVELOPMENT_PATH_PATTERN = /^(bench|dev|scripts|test)\/|\/__tests__\/|\/react-native-web\//;

async function compileBytecode({ filePath }: ReleaseBundle): Promise<void> {
  await execa`${HERMESC} -w -O -emit-binary -out ${filePath}.hbc ${filePath}`;
}

function checkSources({ sourceMap }: ReleaseBundle): void {
  const files = sourceMap.sources.map((file) => path.relative(REPOSITORY_ROOT, file));
  assertNoProblems(files.filter((file) => DEVELOPMENT_PATH_PATTERN.test(file)));
}

function checkGlobals(bundle: ReleaseBundle): void {
  const sourceMap = new SourceMap(bundle.sourceMap);
  const problems = findMissingGlobals(readText(bundle.filePath)).flatMap(
    ({ name, line, column }) => {
      const entry = sourceMap.findEntry(line, column);
      const file = 'originalSource' in entry ? entry.originalSource : bundle.filePath;
      return isReviewedUse(file, name)
        ? []
        : `${path.relative(REPOSITORY_ROOT, file)} uses ${name}`;
    },
  );
  assertNoProblems([...new Set(problems)]);
}

async function checkNotices(bundles: ReleaseBundle[], config: AutolinkingConfig): Promise<void> {
  const expectedFiles = await createNoticeFiles(listComponents(bundles, config));
  const staleFiles = [...expectedFiles].filter(([file, text]) => readText(file) !== text);
  assertNoProblems(staleFiles.map(([file]) => `${file} is stale. Run: npm run notices`));
}

export function createBundleChecks(outputDirectory: string, config: AutolinkingConfig): Check[] {
  const builds = PLATFORMS.map((platform) => {
    let bundle: Promise<ReleaseBundle> | undefined;
    return {
      platform,
      getBundle: () => (bundle ??= buildReleaseBundle(platform, outputDirectory)),
    };
  });
  return [
    ...builds.flatMap(({ platform, getBundle }): Check[] => [
      {
        name: `Bundle: ${platform} compiles with hermesc`,
        run: () => getBundle().then(compileBytecode),
      },
      {
        name: `Bundle: ${platform} holds no development or test code`,
        run: () => getBundle().then(checkSources),
      },
      {
        name: `Bundle: ${platform} uses no global that Hermes lacks`,
        run: () => getBundle().then(checkGlobals),
      },
    ]),
    {
      name: 'Bundle: the third-party notices are current',
      run: async () =>
        checkNotices(await Promise.all(builds.map(({ getBundle }) => getBundle())), config),
    },
  ];
}
