import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { openCompare } from '../../../dev/automation/compare-driver';
import type { Preview } from '../../../dev/automation/launch-preview';

const TOUCH_STEP_COUNT = 20;

/** From the compress settings to Compare. */
export async function compressAndCompare(preview: Preview, fileStem: string) {
  await preview.app.startQueue('Compare first');
  await preview.app.waitUntilQueueFinished();
  await openCompare(preview, fileStem);
}

/** Moves real touch points horizontally along the middle of the stage, each from one x to another. */
export async function dragFingers(
  page: Page,
  paths: [startX: number, endX: number][],
  stageTestId = 'compare-stage',
) {
  const { y, height } = await page.getByTestId(stageTestId).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
        y: y + height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The luma of each screen pixel across the stage, `offsetY` points below its middle. */
export async function readStageRow(page: Page, offsetY = 0) {
  const { x, y, width, height } = await page.getByTestId('compare-stage').boundingBox();
  const clip = { x, y: Math.round(y + height / 2 + offsetY), width, height: 1 };
  const { data, info } = await sharp(await page.screenshot({ clip }))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [...data.subarray(0, info.width)];
}
