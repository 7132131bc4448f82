import axe from 'axe-core';
import { waitUntilSettled } from '../../../dev/automation/wait-until-settled';
import { findClippedText, findSmallTargets, scaleText } from './layout-audit';
import { readLayoutTrees } from './layout-tree';
import { findYogaDifferences, STYLE_NAMES } from './yoga-audit';

async function findSeriousViolations(page, options?) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async (runOptions) => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], ...runOptions });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  }, options);
}

/** In one task, so that the app never sees the scaled text and starts no work because of it. */
async function auditLayout(page, textScale) {
  const { clippedTexts, treesJson } = await page.evaluate(`(() => {
    (${scaleText})(${textScale});
    const clippedTexts = (${findClippedText})();
    const treesJson = (${readLayoutTrees})(${JSON.stringify(STYLE_NAMES)});
    (${scaleText})(1);
    return { clippedTexts, treesJson };
  })()`);
  return [...clippedTexts, ...JSON.parse(treesJson).flatMap(findYogaDifferences)];
}

/**
 * Audits what is on screen. It checks contrast in both colour schemes, and leaves the page in the
 * other one, which saves a render of the whole app.
 */
export async function auditScreen(page) {
  await waitUntilSettled(page);
  const findings = [
    ...(await findSeriousViolations(page)),
    ...(await page.evaluate(findSmallTargets)),
    ...(await auditLayout(page, 1)),
    ...(await auditLayout(page, 2)).map((finding) => `at 200%, ${finding}`),
  ];
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await waitUntilSettled(page);
  return [...findings, ...(await findSeriousViolations(page, { runOnly: ['color-contrast'] }))];
}
