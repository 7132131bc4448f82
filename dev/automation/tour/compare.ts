import { openCompare, waitForFullDetail, zoomIn } from '../compare-driver';
import { findAssetId, type TourContext } from './tour-context';

const FILMSTRIP_THUMBNAIL_COUNT = 8;

async function rotateViewport({ page }: TourContext): Promise<void> {
  const viewport = page.viewportSize();
  if (viewport) {
    await page.setViewportSize({ width: viewport.height, height: viewport.width });
  }
}

async function waitUntilSaveEnabled({ page }: TourContext): Promise<void> {
  await page.getByRole('button', { name: 'Save copy', disabled: false }).waitFor();
}

async function tourVideo(context: TourContext): Promise<void> {
  const { app, items, visitState } = context;
  await openCompare(context, items.video);
  await app.tapButton('Next frame');
  await zoomIn(context, 2);
  await waitForFullDetail(context);
  const thumbnails = app.getControl('slider', 'Clip to compare').locator('img');
  await thumbnails.nth(FILMSTRIP_THUMBNAIL_COUNT - 1).waitFor({ state: 'attached' });
  await waitUntilSaveEnabled(context);
  await visitState('compare-wipe');

  await rotateViewport(context);
  await app.tapSegment('Split');
  await waitForFullDetail(context);
  await visitState('compare-split-landscape');
  await rotateViewport(context);

  await app.tapButton(`Actions for ${items.video}`);
  await visitState('compare-actions');
  await app.tapButton('Close');
  await app.tapButton('Back');
}

async function tourLivePhoto(context: TourContext): Promise<void> {
  await openCompare(context, context.items.livePhoto);
  await waitUntilSaveEnabled(context);
  await context.visitState('compare-live-photo');
  await context.app.tapButton('Back');
}

async function tourMissingOriginal(context: TourContext): Promise<void> {
  const { app, sandbox, items, visitState } = context;
  const assetId = await findAssetId(context, items.secondPhoto);
  await sandbox.system.trashAsset(assetId);
  await app.tapButton(new RegExp(`^${items.secondPhoto} .*Compare`));
  await app.waitForText('The original cannot be shown');
  await waitUntilSaveEnabled(context);
  await visitState('compare-original-missing');

  await sandbox.system.restoreAsset(assetId);
  await app.tapButton('Try again');
  await app.tapSegment('Split');
  await zoomIn(context, 4);
  await waitForFullDetail(context);
  await visitState('compare-split');
  await app.tapButton('Back');
}

export async function tourCompare(context: TourContext): Promise<void> {
  const { app } = context;
  await tourVideo(context);
  await tourLivePhoto(context);
  await tourMissingOriginal(context);
  await app.tapButton(/^Save all/);
  await app.getControl('button', /^Save all/).waitFor({ state: 'hidden' });
}
