import os from 'node:os';
import { getErrorMessage } from '@pare/contracts';
import pLimit from 'p-limit';
import { readAutolinkingConfig } from '../app-project/react-native-cli';
import { createTemporaryDirectory } from '../app-project/temporary-directory';
import { createAndroidProjectChecks } from './android-project';
import { createBundleChecks } from './bundles';
import type { Check } from './check';
import { IOS_PROJECT_CHECKS } from './ios-project';
import { createKotlinChecks } from './kotlin';
import { createNativeModuleChecks } from './native-module';
import { PROJECT_FILE_CHECKS } from './project-files';
import { createSwiftChecks } from './swift';

async function runCheck({ name, run }: Check): Promise<boolean> {
  try {
    await run();
    console.log(`ok    ${name}`);
    return true;
  } catch (error) {
    console.log(`FAIL  ${name}\n${getErrorMessage(error).replace(/^/gm, '      ')}`);
    return false;
  }
}

const namePattern = new RegExp(process.argv[2] ?? '');
const outputDirectory = createTemporaryDirectory();
const config = await readAutolinkingConfig();
const checks = [
  ...PROJECT_FILE_CHECKS,
  ...IOS_PROJECT_CHECKS,
  ...createAndroidProjectChecks(config),
  ...createNativeModuleChecks(outputDirectory, config),
  ...createSwiftChecks(outputDirectory),
  ...createKotlinChecks(outputDirectory),
  ...createBundleChecks(outputDirectory, config),
].filter(({ name }) => namePattern.test(name));

const results = await pLimit(os.availableParallelism()).map(checks, runCheck);
const passedCount = results.filter(Boolean).length;
const failedCount = results.length - passedCount;
console.log(`${passedCount} passed, ${failedCount} failed`);
process.exitCode = passedCount > 0 && failedCount === 0 ? 0 : 1;
