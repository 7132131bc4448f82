import axe from 'axe-core';
import { expect, it } from 'vitest';
import { tourApp } from '../../dev/automation/tour';
import { findClippedText, findSmallTargets, scaleText } from './support/layout-audit';
import { openPreview } from './support/open-preview';

async function findSeriousViolations(page) {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

it(
  'has no accessibility finding on any screen of a 320 pt phone',
  { timeout: 900_000 },
  async () => {
    const preview = await openPreview({
      viewport: { width: 320, height: 568 },
      reducedMotion: 'reduce',
    });
    const { page } = preview;
    const findings = [];

    await tourApp(preview, async (stateName) => {
      const stateFindings = [
        ...(await findSeriousViolations(page)),
        ...(await page.evaluate(findSmallTargets)),
      ];
      await page.evaluate(scaleText, 2);
      stateFindings.push(...(await page.evaluate(findClippedText)));
      await page.evaluate(scaleText, 1);
      findings.push(...stateFindings.map((finding) => `${stateName}: ${finding}`));
    });

    expect(findings).toEqual([]);
  },
);
