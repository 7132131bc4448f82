import assert from 'node:assert/strict';
import path from 'node:path';
import { execa } from 'execa';
import { NATIVE_MEDIA_DIRECTORY } from '../app-project/paths';
import { type AutolinkingConfig, type Platform, PLATFORMS } from '../app-project/react-native-cli';
import { assertNoProblems, type Check } from './check';
import { listFilesIn, listSourceFiles, readText } from './source-files';
import { findMissingMethods, parseHybridObjects } from './spec-parity';

const EXTENSIONS = { ios: 'swift', android: 'kt' };

function checkSpecParity(platform: Platform): void {
  const { autolinking } = JSON.parse(readText(NATIVE_MEDIA_DIRECTORY, 'nitro.json'));
  const specSources = listSourceFiles('*.nitro.ts').map((file) => readText(file));
  const objects = parseHybridObjects(specSources.join('\n'));
  assert.deepEqual(Object.keys(autolinking).sort(), [...objects.keys()].sort());
  const problems = [...objects].flatMap(([objectName, methods]) => {
    const className = autolinking[objectName][platform].implementationClassName;
    const [classFile] = listSourceFiles(`*/${className}.${EXTENSIONS[platform]}`);
    return findMissingMethods(methods, readText(classFile)).map(
      ({ name, parameterNames }) => `${className} lacks ${name}(${parameterNames.join(', ')})`,
    );
  });
  assertNoProblems(problems);
}

/** See patches/react-native-mmkv+4.3.2.md. */
function checkSwiftBridges(config: AutolinkingConfig): void {
  const bridgeFiles = Object.values(config.dependencies).flatMap(({ root }) =>
    listFilesIn(path.join(root, 'nitrogen'), /_cxx\.swift$/),
  );
  assert(bridgeFiles.length > 0, 'No Swift bridge was found');
  assertNoProblems(bridgeFiles.filter((file) => readText(file).includes('Bool(fromCxx:')));
}

export function createNativeModuleChecks(
  outputDirectory: string,
  config: AutolinkingConfig,
): Check[] {
  return [
    {
      name: 'Nitro: the generated code is current',
      async run() {
        const generatedDirectory = path.join(outputDirectory, 'generated');
        const runInPackage = execa({ cwd: NATIVE_MEDIA_DIRECTORY, preferLocal: true });
        await runInPackage`nitrogen --out ${generatedDirectory}`;
        await runInPackage`git diff --no-index --name-status nitrogen/generated ${generatedDirectory}`;
      },
    },
    {
      name: "Nitro: no library's Swift bridge converts a pointer to Bool",
      run: () => checkSwiftBridges(config),
    },
    ...PLATFORMS.flatMap((platform): Check[] => [
      {
        name: `Nitro: ${platform} implements every method of the spec`,
        run: () => checkSpecParity(platform),
      },
      {
        name: `Nitro: autolinking finds the app and the module on ${platform}`,
        run() {
          assert(config.project[platform], 'The app project was not found');
          assert(config.dependencies['@pare/native-media']?.platforms[platform], 'Not linked');
        },
      },
    ]),
  ];
}
