import assert from 'node:assert/strict';
import { XMLValidator } from 'fast-xml-parser';
import { REPOSITORY_ROOT } from '../app-project/paths';
import { assertNoProblems, type Check } from './check';
import { listSourceFiles, readText } from './source-files';

const TEMPLATE_NAME_PATTERN = /hello ?world|org\.reactjs\.native\.example/i;
const SIGNING_FILE_PATTERN = /\.(jks|keystore|mobileprovision|p12)$/;

function checkXmlSyntax(): void {
  const files = listSourceFiles('*.xml', '*.plist', '*.storyboard', '*.xcprivacy', '*.xcscheme');
  const problems = files.flatMap((file) => {
    const result = XMLValidator.validate(readText(file));
    return result === true ? [] : `${file}:${result.err.line}: ${result.err.msg}`;
  });
  assertNoProblems(problems);
}

function checkLeftovers(): void {
  assertNoProblems(
    listSourceFiles('apps/mobile/ios', 'apps/mobile/android').filter(
      (file) => SIGNING_FILE_PATTERN.test(file) || TEMPLATE_NAME_PATTERN.test(readText(file)),
    ),
  );
}

function checkPatchTool(): void {
  const { dependencies } = JSON.parse(readText(REPOSITORY_ROOT, 'package.json'));
  assert(dependencies?.['patch-package'], 'postinstall needs patch-package in dependencies');
}

export const PROJECT_FILE_CHECKS: Check[] = [
  { name: 'Projects: every XML file is well formed', run: checkXmlSyntax },
  { name: 'Projects: no signing key or template name is present', run: checkLeftovers },
  { name: 'Projects: an install with --omit=dev has the patch tool', run: checkPatchTool },
];
