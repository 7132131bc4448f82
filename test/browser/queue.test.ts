import { describe, expect, it } from 'vitest';
import { addPhoto, addVideo, listCopyIds } from './support/library-setup';
import { openPreview } from './support/open-preview';

async function addDraftQueue(app, fileStems) {
  await app.openCompressSettings(fileStems);
  await app.tapButton('Add to queue');
  await app.tapSegment('Compress and save');
}

describe('the Queue screen', () => {
  it('acceptance check 1: a cloud-only video fails offline, and Retry works once online', async () => {
    const { app, sandbox, launchApp } = await openPreview();
    await addVideo(sandbox, 'Cloud', { isCloudOnly: true });
    await sandbox.system.updateSettings({ isOnline: false });
    await launchApp();

    await app.compressAndSave(['Cloud']);
    await app.getControl('button', /^Cloud .*Needs internet to download original Retry/).waitFor();
    await sandbox.system.updateSettings({ isOnline: true });
    await app.tapButton('Retry failed');
    await app.getControl('button', /^Cloud .*Saved/).waitFor();

    expect(await listCopyIds(sandbox)).toHaveLength(1);
  });

  it('acceptance check 8: a batch worker resumes after a force-quit, with no duplicates', async () => {
    const { app, sandbox, encoderControl, launchApp } = await openPreview();
    const fileStems = ['One', 'Two', 'Three', 'Four', 'Five'];
    await Promise.all(fileStems.map((fileStem) => addPhoto(sandbox, fileStem)));
    await launchApp();
    await addDraftQueue(app, fileStems);
    let startedCount = 0;
    await Promise.all([encoderControl.holdRun(() => ++startedCount === 3), app.tapButton('Start')]);
    await expect.poll(() => listCopyIds(sandbox)).toHaveLength(2);
    const runCountBeforeQuit = encoderControl.getRunCount();

    await launchApp();
    await app.tapButton('Resume');
    await app.waitUntilQueueFinished();

    expect(encoderControl.getRunCount() - runCountBeforeQuit).toBe(3);
    expect(await listCopyIds(sandbox)).toHaveLength(5);
  });

  it('acceptance check 9: encoding pauses in the background, shows the banner and completes', async () => {
    const { app, sandbox, encoderControl, launchApp } = await openPreview();
    await addVideo(sandbox, 'Clip');
    await launchApp();
    await addDraftQueue(app, ['Clip']);
    await Promise.all([encoderControl.holdRun(), app.tapButton('Start')]);

    await sandbox.system.updateSettings({ isForeground: false });
    await app.getControl('button', /^Clip .*Paused/).waitFor();
    await sandbox.system.updateSettings({ isForeground: true });
    await app.getControl('button', /^Clip .*Paused/).waitFor({ state: 'hidden' });
    await app.waitForText('Compression paused while the app is in the background');
    await app.waitUntilQueueFinished();

    expect(await listCopyIds(sandbox)).toHaveLength(1);
  });

  it('shows the gate when access is revoked, and continues when it returns', async () => {
    const { app, sandbox, encoderControl, launchApp } = await openPreview();
    await addPhoto(sandbox, 'Garden');
    await launchApp();
    await addDraftQueue(app, ['Garden']);
    await Promise.all([encoderControl.holdRun(), app.tapButton('Start')]);

    await sandbox.system.updateSettings({ access: 'denied' });
    await app.waitForText('Your queue is paused. It continues once access is back.');
    await sandbox.system.updateSettings({ access: 'granted' });
    await app.openTab('Queue');
    await app.waitUntilQueueFinished();

    expect(await listCopyIds(sandbox)).toHaveLength(1);
  });
});
