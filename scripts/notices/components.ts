import { readdirSync, readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';
import type { AutolinkingConfig, ReleaseBundle } from '../app-project/react-native-cli';
import nativeComponents from './native-components.json';

export interface Component {
  name: string;
  /** An SPDX identifier. */
  license: string;
  /** Copyright lines, and any further notice that the licence requires. */
  attribution: string;
}

const PACKAGE_ROOT_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_PATTERN = /^\s*Copyright\s+(\([cC]\)|©|\d{4}).*/gm;

function readMatchingFiles(directory: string, namePattern: RegExp): string[] {
  return readdirSync(directory)
    .filter((name) => namePattern.test(name))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

function readPackage(root: string): Component {
  const { name, license, licenses, author } = JSON.parse(
    readFileSync(path.join(root, 'package.json'), 'utf8'),
  );
  const copyrights = readMatchingFiles(root, /^licen[cs]e/i)
    .join('\n')
    .match(COPYRIGHT_PATTERN);
  const authorName = (author?.name ?? author ?? `The ${name} authors`).replace(/\s*[<(].*/, '');
  const lines = [
    ...(copyrights ?? [`Copyright ${authorName}`]),
    ...readMatchingFiles(root, /^notice/i),
  ];
  // Old packages have a list of licences instead of one.
  return {
    name,
    license: license ?? licenses?.[0].type,
    attribution: [...new Set(lines.map((line) => line.trim()))].join('\n'),
  };
}

/** The npm packages that are bundled or linked, and what reaches the app from outside npm. */
export function listComponents(bundles: ReleaseBundle[], config: AutolinkingConfig): Component[] {
  const shippedPaths = [
    ...bundles.flatMap((bundle) => bundle.sourceMap.sources),
    ...Object.values(config.dependencies).map((dependency) => realpathSync(dependency.root)),
  ];
  const roots = new Set(shippedPaths.flatMap((file) => PACKAGE_ROOT_PATTERN.exec(file)?.[0] ?? []));
  const components = [...[...roots].sort().map(readPackage), ...nativeComponents];
  const componentsByName = new Map(components.map((component) => [component.name, component]));
  return [...componentsByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
