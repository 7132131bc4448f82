import { it } from 'vitest';
import { waitForPrompt } from '../../dev/automation/app-driver';
import { addPhoto, listCopyIds } from './support/library-setup';
import { openPreview } from './support/open-preview';

it('a copy that went missing after the deletion is announced at the next launch', async () => {
  const { app, sandbox, launchApp } = await openPreview();
  await addPhoto(sandbox, 'Garden');
  await launchApp();
  await app.compressAndSave(['Garden']);
  await app.openTab('Review');
  await app.requestDeletion();
  await waitForPrompt(sandbox.system, 'deletion');
  await sandbox.system.answerDeletionPrompt('confirmed');
  await app.waitForText('1 original moved to Recently Deleted.');
  const [copyId] = await listCopyIds(sandbox);
  await sandbox.system.trashAsset(copyId);

  await launchApp();
  await app.tapButton('See which');

  await app.waitForText('restore Garden before it is removed for good');
});
