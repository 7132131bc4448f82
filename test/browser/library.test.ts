import { describe, expect, it } from 'vitest';
import { waitForPrompt } from '../../dev/automation/app-driver';
import { createMemorySystem } from '../stand-ins';
import { addPhoto, addVideo, listCopyIds } from './support/library-setup';
import { openPreview } from './support/open-preview';

const HOUR_MS = 60 * 60 * 1000;
const POLL_OPTIONS = { timeout: 60_000 };

/** Twelve photos a day, from mid-2024 back to 2015. They share one real thumbnail. */
async function openLargeLibrary() {
  const system = createMemorySystem();
  system.library.addAssets(40_000, (index) => ({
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
  await preview.app.waitForText(/^40,000 items/);
  return preview;
}

describe('the Library', () => {
  it('scrubs to the oldest of 40,000 items, under a sticky date', async () => {
    const { app, page } = await openLargeLibrary();
    const scrubber = app.getControl('slider', 'Position in the library');
    await page.getByTestId('library-grid').hover();
    await page.mouse.wheel(0, 600);

    await scrubber.hover();
    await page.mouse.down();
    await page.mouse.move(380, 840, { steps: 3 });
    await page.mouse.up();

    await page.getByTestId('sticky-day-header').getByText('2015').waitFor();
    await page.getByRole('checkbox', { name: 'IMG_40000,' }).waitFor();
    expect(await page.getByRole('checkbox').count()).toBeLessThan(200);
  });

  it('follows an item that is added and one that is deleted outside the app', async () => {
    const { app, page, sandbox, launchApp } = await openPreview();
    const deletedId = await addPhoto(sandbox, 'Garden');
    await launchApp();
    await app.waitForText(/^1 item ·/);

    await addPhoto(sandbox, 'Harbour');
    await sandbox.system.trashAsset(deletedId);

    await expect
      .poll(
        () =>
          page.getByRole('checkbox').evaluateAll((cells) => cells.map((cell) => cell.ariaLabel)),
        POLL_OPTIONS,
      )
      .toEqual([expect.stringMatching(/^Harbour, Photo/)]);
  });

  it('stays on the same photo in the viewer after zooming into it', async () => {
    const { app, page, sandbox, launchApp } = await openPreview();
    await addPhoto(sandbox, 'Garden');
    await addPhoto(sandbox, 'Harbour');
    await launchApp();
    await app.selectItems(['Garden', 'Harbour']);
    await app.tapButton('View selected items');
    await app.tapButton('Previous item');
    await app.getControl('heading', 'Garden').waitFor();

    await app.tapButton('Zoom');
    await app.tapButton('Zoom in');
    await app.waitForText(/^2(\.0)?×$/);
    await app.tapButton('Show controls');

    expect(await page.getByRole('heading').last().innerText()).toBe('Garden');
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
      .poll(() => page.locator('video').evaluate((video) => video.currentTime), POLL_OPTIONS)
      .toBeGreaterThan(0);
    await app.tapButton('Back');
    await expect.poll(() => sandbox.services.files.listWorkPaths(), POLL_OPTIONS).toEqual([]);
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
