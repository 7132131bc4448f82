import { waitForPrompt } from '../app-driver';
import { findAssetId, type TourContext } from './tour-context';

async function trashCopy(context: TourContext, fileStem: string): Promise<void> {
  await context.sandbox.system.trashAsset(await findAssetId(context, `${fileStem}_`));
}

export async function tourReview(context: TourContext): Promise<void> {
  const { app, sandbox, items, visitState } = context;
  await app.openTab('Review');
  await app.waitForText('Copy verified');
  await visitState('review');

  await app.getControl('checkbox', `Delete the original of ${items.livePhoto}`).click();
  await app.getControl('checkbox', `Delete the original of ${items.photo}`).click();
  await app.tapButton(/^Delete originals/);
  await visitState('review-confirm');
  await app.tapButton(/^Delete \d+ originals$/);
  await waitForPrompt(sandbox.system, 'deletion');
  await sandbox.system.answerDeletionPrompt('confirmed');
  await app.waitForText('moved to Recently Deleted');
  await visitState('review-deleted');

  await trashCopy(context, items.photo);
  await trashCopy(context, items.video);
  await app.openTab('Queue');
  await app.openTab('Review');
  await app.waitForText('Restore its original');
  await visitState('review-copies-missing');
  await app.tapButton(`Actions for ${items.photo}`);
  await visitState('review-blocked-actions');
  await app.tapButton('Close');
  await app.openTab('Library');
  await app.getControl('button', 'See which').waitFor();
  await visitState('library-restore-notice');
}
