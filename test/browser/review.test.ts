import { describe, expect, it } from 'vitest';
import { waitForPrompt } from '../../dev/automation/app-driver';
import { isUncovered } from './support/layout-audit';
import { addPhoto, listCopyIds, listTrashedIds } from './support/library-setup';
import { openPreview } from './support/open-preview';

async function openReviewOfOneCopy() {
  const { app, page, sandbox, launchApp } = await openPreview();
  const originalId = await addPhoto(sandbox, 'Garden');
  await launchApp();
  await app.compressAndSave(['Garden']);
  await app.openTab('Review');
  const [copyId] = await listCopyIds(sandbox);
  return { app, page, sandbox, originalId, copyId };
}

describe('the Review screen', () => {
  it('acceptance check 10: a confirmed deletion trashes the original and keeps the copy', async () => {
    const { app, sandbox, originalId, copyId } = await openReviewOfOneCopy();

    await app.requestDeletion();
    await waitForPrompt(sandbox.system, 'deletion');
    await sandbox.system.answerDeletionPrompt('confirmed');
    await app.waitForText('1 original moved to Recently Deleted.');

    expect(await listTrashedIds(sandbox)).toEqual([originalId]);
    expect(await listCopyIds(sandbox)).toEqual([copyId]);
  });

  it('scrolls back to the result of a deletion', async () => {
    const { app, page, sandbox } = await openReviewOfOneCopy();
    await page.setViewportSize({ width: 568, height: 320 });
    await page.getByText('Copy verified').scrollIntoViewIfNeeded();

    await app.requestDeletion();
    await waitForPrompt(sandbox.system, 'deletion');
    await sandbox.system.answerDeletionPrompt('declined');

    await expect.poll(() => page.getByText('You declined.').evaluate(isUncovered)).toBe(true);
  });

  it('keeps an original whose copy is removed while the confirm sheet is open', async () => {
    const { app, sandbox, copyId } = await openReviewOfOneCopy();

    await app.tapButton('Delete originals (1)');
    await sandbox.system.trashAsset(copyId);
    await app.tapButton('Delete 1 original');
    await app.waitForText('1 original was kept, because something changed since you checked it.');

    expect(await listTrashedIds(sandbox)).toEqual([copyId]);
  });
});
