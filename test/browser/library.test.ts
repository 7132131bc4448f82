import { describe, expect, it } from 'vitest';
import { waitForPrompt } from '../../dev/automation/app-driver';
import { waitUntilSettled } from '../../dev/automation/wait-until-settled';
import { createMemorySystem } from '../stand-ins';
import { dragFingers } from './support/compare-stage';
import { addPhoto, addVideo, listCopyIds } from './support/library-setup';
import { openPreview } from './support/open-preview';

const LANDSCAPE = { width: 844, height: 390 };
const HOUR_MS = 60 * 60 * 1000;

/** Twelve photos a day, from mid-2024 back. They share one real thumbnail. */
async function openLargeLibrary(assetCount) {
  const system = createMemorySystem();
  system.library.addAssets(assetCount, (index) => ({
    kind: 'photo',
    capturedAtMs: Date.UTC(2024, 6, 1) - index * 2 * HOUR_MS,
  }));
  const preview = await openPreview({ services: system.services });
  await addPhoto(preview.sandbox, 'Garden');
  const [{ thumbnailUri }] = (await preview.sandbox.services.library.listAssets(null, 1)).assets;
  system.intercept('library.listAssets', async (_call, proceed) => {
    const { assets, nextCursor } = await proceed();
    return { assets: assets.map((asset) => ({ ...asset, thumbnailUri })), nextCursor };
  });
  await preview.launchApp();
  await preview.app.waitForText(`${assetCount.toLocaleString('en')} items`);
  return preview;
}

async function openViewerOnSecondPhoto() {
  const { app, page, sandbox, launchApp } = await openPreview();
  await addPhoto(sandbox, 'Garden');
  await addPhoto(sandbox, 'Harbour');
  await launchApp();
  await app.selectItems(['Garden', 'Harbour']);
  await app.tapButton('View selected items');
  await page.getByTestId('viewer-stage').locator('img').first().waitFor({ state: 'attached' });
  await waitUntilSettled(page);
  return { app, page };
}

describe('the Library', () => {
  it('scrubs to the oldest of 40,000 items, under a sticky date', async () => {
    const { app, page } = await openLargeLibrary(40_000);
    const scrubber = app.getControl('slider', 'Position in the library');
    // The handle hides at rest, so the grid keeps moving until the handle is pressed.
    await page.getByTestId('library-grid').evaluate((grid) => {
      const timer = setInterval(() => (grid.scrollTop += 1), 500);
      addEventListener('mousedown', () => clearInterval(timer), true);
    });

    await scrubber.hover();
    await page.mouse.down();
    await scrubber.getByText('2024').waitFor();
    await page.mouse.move(380, 840);
    await page.mouse.up();

    await page.getByTestId('sticky-day-header').getByText('2015').waitFor();
    await page.getByRole('checkbox', { name: 'IMG_40000,' }).waitFor();
    expect(await page.getByRole('checkbox').count()).toBeLessThan(200);
  });

  it('stays on the same day when the phone is rotated', async () => {
    const { page } = await openLargeLibrary(1000);
    await page.getByTestId('library-grid').evaluate((grid) => (grid.scrollTop = 20_000));
    const stickyHeader = page.getByTestId('sticky-day-header');
    const portraitText = await stickyHeader.textContent();

    await page.setViewportSize(LANDSCAPE);
    await waitUntilSettled(page);

    await expect.poll(() => stickyHeader.textContent()).toBe(portraitText);
  });

  it('follows an item that is added and one that is deleted outside the app', async () => {
    const { app, page, sandbox, launchApp } = await openPreview();
    const deletedId = await addPhoto(sandbox, 'Garden');
    await launchApp();
    await app.waitForText(/^1 item ·/);

    await addPhoto(sandbox, 'Harbour');
    await sandbox.system.trashAsset(deletedId);

    await expect
      .poll(() =>
        page.getByRole('checkbox').evaluateAll((cells) => cells.map((cell) => cell.ariaLabel)),
      )
      .toEqual([expect.stringMatching(/^Harbour, Photo/)]);
  });

  it('stays on the same photo in the viewer after zooming into it', async () => {
    const { app, page } = await openViewerOnSecondPhoto();
    await app.tapButton('Previous item');
    await app.getControl('heading', 'Garden').waitFor();

    await app.tapButton('Zoom');
    await app.tapButton('Zoom in');
    await app.waitForText(/^2(\.0)?×$/);
    await app.tapButton('Show controls');

    expect(await page.getByRole('heading').last().innerText()).toBe('Garden');
  });

  it('stays on the last photo in the viewer when the phone is rotated', async () => {
    const { page } = await openViewerOnSecondPhoto();

    await page.setViewportSize(LANDSCAPE);
    await waitUntilSettled(page);

    expect(await page.getByRole('heading').last().innerText()).toBe('Harbour');
  });

  it('zooms into a photo in the viewer with a pinch', async () => {
    const { app, page } = await openViewerOnSecondPhoto();

    await dragFingers(
      page,
      [
        [165, 75],
        [225, 315],
      ],
      'viewer-stage',
    );

    await app.getControl('button', /^[2-4](\.\d)?×, reset zoom$/).waitFor();
  });

  it('plays a cloud-only video in the viewer, and removes the download afterwards', async () => {
    const { app, page, sandbox, launchApp } = await openPreview();
    await addVideo(sandbox, 'Waves', { isCloudOnly: true });
    await launchApp();

    await page.getByRole('checkbox', { name: 'Waves,' }).hover();
    await page.mouse.down();
    await app.getControl('button', 'Download to view').waitFor();
    await page.mouse.up();
    await app.tapButton('Download to view');

    await expect
      .poll(() => page.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(0);
    await app.tapButton('Back');
    await expect.poll(() => sandbox.services.files.listWorkPaths()).toEqual([]);
  });
});

describe('"Free up space"', () => {
  it('frees space through compress, review, delete and empty, across a relaunch', async () => {
    const { app, sandbox, launchApp } = await openPreview();
    await addVideo(sandbox, 'Waves');
    await launchApp();
    await app.tapButton(/could be freed/);
    await app.tapButton('Start compressing');
    await app.tapButton('Review originals');
    await app.requestDeletion();
    await waitForPrompt(sandbox.system, 'deletion');
    await sandbox.system.answerDeletionPrompt('confirmed');
    await app.waitForText('1 original moved to Recently Deleted.');

    await launchApp();
    await app.tapButton(/Next: empty Recently Deleted/);
    await app.waitForText(/^0\sMB of .* freed$/);
    await sandbox.system.updateSettings({ isForeground: false });
    await sandbox.system.emptyTrash();
    await sandbox.system.updateSettings({ isForeground: true });

    await app.waitForText(/^[1-9].* of .* freed$/);
    expect(await listCopyIds(sandbox)).toHaveLength(1);
  });
});
