import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import { APP_DIRECTORY } from '../app-project/paths';
import { assertNoProblems, type Check } from './check';
import { listSourceFiles, readText } from './source-files';

const IOS_DIRECTORY = path.join(APP_DIRECTORY, 'ios');
/** Its pod copies this file into the app. */
const ICON_FONT = 'MaterialDesignIcons.ttf';

interface ProjectObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef: string;
  mainGroup: string;
}

interface Project {
  objects: Record<string, ProjectObject>;
  rootObject: string;
}

function readProject(): Project {
  return parseProject(
    readText(IOS_DIRECTORY, 'Pare.xcodeproj/project.pbxproj'),
  ) as unknown as Project;
}

function readInfoPlist(): Record<string, unknown> {
  return plist.parse(readText(IOS_DIRECTORY, 'Pare/Info.plist')) as Record<string, unknown>;
}

/** The absolute paths under a group or file reference, without build products and pods. */
function listReferencedFiles(project: Project, id: string, directory = IOS_DIRECTORY): string[] {
  const object = project.objects[id];
  assert(object, `The project refers to the missing object ${id}`);
  if (object.sourceTree !== '<group>' || object.path === 'Pods') return [];
  const objectPath = path.join(directory, object.path ?? '');
  return (
    object.children?.flatMap((child) => listReferencedFiles(project, child, objectPath)) ?? [
      objectPath,
    ]
  );
}

function checkFilesExist(): void {
  const project = readProject();
  const files = listReferencedFiles(project, project.objects[project.rootObject].mainGroup);
  assertNoProblems(files.filter((file) => !existsSync(file)).map((file) => `${file} is missing`));
}

function checkFilesAreBuilt(): void {
  const project = readProject();
  const builtFiles = Object.values(project.objects)
    .flatMap((buildPhase) => buildPhase.files ?? [])
    .flatMap((id) => listReferencedFiles(project, project.objects[id].fileRef));
  const pathspecs = ['swift', 'strings', 'storyboard', 'xcprivacy', 'ttf'].map(
    (extension) => `apps/mobile/*.${extension}`,
  );
  const unbuiltFiles = listSourceFiles(...pathspecs).filter((file) => !builtFiles.includes(file));
  assertNoProblems(unbuiltFiles.map((file) => `${file} is in no build phase`));
}

function checkFonts(): void {
  const fonts = listSourceFiles('apps/mobile/*.ttf').map((file) => path.basename(file));
  assert.deepEqual(readInfoPlist().UIAppFonts, [...fonts, ICON_FONT].sort());
}

function checkUsageTexts(): void {
  const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
  assert(keys.includes('NSPhotoLibraryUsageDescription'), 'iOS ends an app that lacks this text');
  const problems = listSourceFiles('apps/mobile/src/i18n/locales/*/common.json').flatMap((file) => {
    const language = path.basename(path.dirname(file));
    const strings = readText(IOS_DIRECTORY, `Pare/${language}.lproj/InfoPlist.strings`);
    const missingKeys = keys.filter((key) => !new RegExp(`^"${key}" = ".+";$`, 'm').test(strings));
    return missingKeys.map((key) => `${language} lacks ${key}`);
  });
  assertNoProblems(problems);
}

export const IOS_PROJECT_CHECKS: Check[] = [
  { name: 'iOS: the Xcode project parses and names only files that exist', run: checkFilesExist },
  { name: 'iOS: every source file and resource is in a build phase', run: checkFilesAreBuilt },
  { name: 'iOS: Info.plist registers every font', run: checkFonts },
  { name: 'iOS: every language has the usage texts', run: checkUsageTexts },
];
