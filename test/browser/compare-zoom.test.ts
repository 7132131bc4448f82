import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { waitForFullDetail, zoomIn } from '../../dev/automation/compare-driver';
import { createTemporaryPath, generatePhoto } from '../support';
import { compressAndCompare, dragFingers, readStageRow } from './support/compare-stage';
import { addPhoto } from './support/library-setup';
import { openPreview } from './support/open-preview';

const STAGE_WIDTH = 390;
const TWELVE_MEGAPIXELS = { width: 4032, height: 3024 };

async function openPhotoComparison() {
  const preview = await openPreview();
  await addPhoto(preview.sandbox, 'Garden');
  await preview.launchApp();
  await preview.app.openCompressSettings(['Garden']);
  await compressAndCompare(preview, 'Garden');
  return preview;
}

function readTransforms(page) {
  return page.evaluate(() => {
    const [original, copy, wipe] = ['original-view', 'copy-view', 'wipe-clip'].map((testId) => {
      const element = document.querySelector(`[data-testid=${testId}]`);
      const { a, e, f } = new DOMMatrix(getComputedStyle(element).transform);
      return { scale: a, x: e, y: f };
    });
    return { original, copy, wipe };
  });
}

/** Grey, with alternate black and white columns in the part that is on screen at 8×. */
function drawStripes() {
  const raw = { width: 640, height: 320, channels: 1 } as const;
  const input = Buffer.alloc(raw.width * raw.height, Uint8Array.of(0, 255));
  return sharp({ create: { ...TWELVE_MEGAPIXELS, channels: 3, background: 'grey' } }).composite([
    { input, raw },
  ]);
}

/** Counts the changes between clearly dark and clearly light. Blurred stripes have none. */
function countStripes(lumas) {
  const shades = lumas.filter((luma) => Math.abs(luma - 128) > 24).map((luma) => luma > 128);
  return shades.filter((isLight, index) => isLight !== shades[index - 1]).length;
}

describe('zoom in Compare', () => {
  it('follows a two-finger pinch about the fingers, with equal transforms on both views', async () => {
    const { page } = await openPhotoComparison();
    const focusX = 130;

    await dragFingers(page, [
      [focusX - 30, focusX - 120],
      [focusX + 30, focusX + 120],
    ]);
    await expect.poll(async () => (await readTransforms(page)).original.scale).toBeGreaterThan(2);
    await waitForFullDetail({ page });

    const { original, copy, wipe } = await readTransforms(page);
    const focusXAfterZoom =
      STAGE_WIDTH / 2 + (focusX - STAGE_WIDTH / 2) * original.scale + original.x;
    expect(copy).toEqual(original);
    expect(original.scale).toBeLessThanOrEqual(4);
    expect(Math.abs(focusXAfterZoom - focusX)).toBeLessThan(15);
    expect(wipe).toEqual({ scale: 1, x: STAGE_WIDTH / 2, y: 0 });
  });

  it('moves the wipe with a drag on the divider, and the picture with a drag elsewhere', async () => {
    const preview = await openPhotoComparison();
    const { page } = preview;
    await zoomIn(preview, 2);

    await dragFingers(page, [[20, 380]]);
    await dragFingers(page, [[195, 75]]);

    await expect.poll(async () => (await readTransforms(page)).wipe.x).toBeLessThan(110);
    const leftEdgeTransform = { scale: 2, x: STAGE_WIDTH / 2, y: 0 };
    expect(await readTransforms(page)).toMatchObject({
      original: leftEdgeTransform,
      copy: leftEdgeTransform,
    });
  });

  it('resolves one-pixel stripes on both sides of a 12 MP photo at 8×', async () => {
    const preview = await openPreview({ deviceScaleFactor: 2 });
    const { app, page, sandbox } = preview;
    await sandbox.importFile(
      await generatePhoto(createTemporaryPath('Stripes.jpg'), drawStripes()),
    );
    await preview.launchApp();
    await app.openCompressSettings(['Stripes']);
    await app.pickOption('Format', 'JPEG');
    await compressAndCompare(preview, 'Stripes');

    await zoomIn(preview, 8);
    await waitForFullDetail(preview);

    const stripeCountPerSide = TWELVE_MEGAPIXELS.width / 8 / 2;
    await expect
      .poll(async () => {
        const lumas = await readStageRow(page, -50);
        const middle = lumas.length / 2;
        return Math.min(countStripes(lumas.slice(0, middle)), countStripes(lumas.slice(middle)));
      })
      .toBeGreaterThan(0.95 * stripeCountPerSide);
    expect(await app.getControl('button', 'Zoom in').isDisabled()).toBe(true);
  });
});
