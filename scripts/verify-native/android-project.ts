import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { APP_DIRECTORY } from '../app-project/paths';
import type { AutolinkingConfig } from '../app-project/react-native-cli';
import { assertNoProblems, type Check } from './check';
import { listFilesIn, listSourceFiles, readText } from './source-files';

/** PRIVACY.md explains each of these. */
const RELEASE_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
].map((name) => `android.permission.${name}`);

const MANIFEST_NAMES = ['AndroidManifest.xml', 'AndroidManifestNew.xml'];
const MEDIA3_BUILDER_PATTERN = /\b(ExoPlayer|Transformer)\.Builder\(/;

interface PermissionElement {
  'android:name': string;
  'tools:node'?: string;
}

const manifestParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

function readPermissions(moduleDirectory: string): PermissionElement[] {
  return MANIFEST_NAMES.map((name) => path.join(moduleDirectory, 'src/main', name))
    .filter(existsSync)
    .flatMap((file) => manifestParser.parse(readText(file)).manifest['uses-permission'] ?? []);
}

function listModuleDirectories(config: AutolinkingConfig): string[] {
  return Object.values(config.dependencies)
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .concat(path.join(APP_DIRECTORY, 'android/app'));
}

/** Sees the manifests that are in source form, not those inside Maven artifacts. */
function checkPermissions(config: AutolinkingConfig): void {
  const elements = listModuleDirectories(config).flatMap(readPermissions);
  const removedNames = elements
    .filter((element) => element['tools:node'] === 'remove')
    .map((element) => element['android:name']);
  const keptNames = elements
    .map((element) => element['android:name'])
    .filter((name) => !removedNames.includes(name));
  assert(removedNames.includes('android.permission.INTERNET'), 'INTERNET is not removed');
  assert.deepEqual([...new Set(keptNames)].sort(), RELEASE_PERMISSIONS);
}

/** By default Media3 reports each playback and export to the system, and Google may collect that. */
function checkPlatformDiagnostics(config: AutolinkingConfig): void {
  const builderFiles = listModuleDirectories(config)
    .flatMap((directory) => listFilesIn(path.join(directory, 'src/main'), /\.(java|kt)$/))
    .filter((file) => MEDIA3_BUILDER_PATTERN.test(readText(file)));
  assert(builderFiles.length > 0, `No file matches ${MEDIA3_BUILDER_PATTERN}`);
  assertNoProblems(
    builderFiles.filter((file) => !readText(file).includes('.setUsePlatformDiagnostics(false)')),
  );
}

function listDefinedResources(file: string): string[] {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') return [`@${type}/${path.parse(file).name}`];
  return [...readText(file).matchAll(/<(\w+) name="(\w+)"/g)].map(
    ([, tag, name]) => `@${tag}/${name}`,
  );
}

function checkResources(): void {
  const files = listSourceFiles('apps/mobile/android/app/src/*.xml');
  const definedResources = files.flatMap(listDefinedResources);
  // AppCompat defines the resources with the prefix abc_.
  const references = files.flatMap((file) => readText(file).match(/@\w+\/(?!abc_)\w+/g) ?? []);
  const missingResources = references.filter((reference) => !definedResources.includes(reference));
  assertNoProblems(missingResources.map((reference) => `${reference} is not defined`));
}

export function createAndroidProjectChecks(config: AutolinkingConfig): Check[] {
  return [
    {
      name: 'Android: the release has only the documented permissions',
      run: () => checkPermissions(config),
    },
    {
      name: 'Android: Media3 reports no diagnostics to the system',
      run: () => checkPlatformDiagnostics(config),
    },
    { name: 'Android: every resource reference resolves', run: checkResources },
  ];
}
