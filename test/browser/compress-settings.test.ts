import { describe, expect, it } from 'vitest';
import { isUncovered } from './support/layout-audit';
import { addPhoto } from './support/library-setup';
import { openPreview } from './support/open-preview';

describe('the compress settings', () => {
  it('keep the target field in view in the height that a keyboard leaves', async () => {
    const { app, page, sandbox, launchApp } = await openPreview();
    await addPhoto(sandbox, 'Garden');
    await launchApp();
    await app.openCompressSettings(['Garden']);
    await app.tapSegment('MB');
    const field = app.getControl('textbox', 'MB per item');
    await field.focus();

    const smallPortrait = { width: 375, height: 360 };
    const landscape = { width: 844, height: 170 };
    for (const viewport of [smallPortrait, landscape]) {
      await page.setViewportSize(viewport);
      await expect.poll(() => field.evaluate(isUncovered)).toBe(true);
    }
  });
});
