import { rm } from 'node:fs/promises';
import path from 'node:path';
import { buildPage } from '../../dev/automation/build-page';
import { launchPreview } from '../../dev/automation/launch-preview';
import { tourApp } from '../../dev/automation/tour';
import { waitUntilSettled } from '../../dev/automation/wait-until-settled';
import { REPOSITORY_DIRECTORY } from '../../dev/server/vite-config';
import { composeProductImage } from './compose-product-image';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/screenshots');
const PRODUCT_IMAGE_PATH = path.join(REPOSITORY_DIRECTORY, 'docs/images/screens.webp');
const PRODUCT_IMAGE_STATES = ['library', 'compress', 'queue-running', 'compare-wipe', 'review'];

function getScreenshotPath(stateName: string, colorScheme: string): string {
  return path.join(OUTPUT_DIRECTORY, colorScheme, `${stateName}.png`);
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
const pageDirectory = await buildPage('production');
const preview = await launchPreview(pageDirectory, { deviceScaleFactor: 1.5 });
try {
  await tourApp(preview, async (stateName) => {
    await preview.page.mouse.move(0, 0);
    for (const colorScheme of ['dark', 'light'] as const) {
      await preview.page.emulateMedia({ colorScheme });
      await waitUntilSettled(preview.page);
      await preview.page.screenshot({ path: getScreenshotPath(stateName, colorScheme) });
    }
    console.log(stateName);
  });
} finally {
  preview.problems.forEach((problem) => console.error(problem));
  await preview.close();
  await rm(pageDirectory, { recursive: true });
}

await composeProductImage(
  PRODUCT_IMAGE_STATES.map((stateName) => getScreenshotPath(stateName, 'light')),
  PRODUCT_IMAGE_PATH,
);
console.log(`Wrote ${OUTPUT_DIRECTORY} and ${PRODUCT_IMAGE_PATH}`);
