import { describe, expect, it } from 'vitest';
import { AppDriver, waitForPrompt } from '../../dev/automation/app-driver';
import { addPhoto, addVideo, listCopyIds, listTrashedIds } from './support/library-setup';
import { openPreview } from './support/open-preview';

describe('a whole job', () => {
  it('takes an owner who needs space from the gate to deleted originals', async () => {
    const { page, sandbox, url } = await openPreview({
      access: 'undetermined',
      viewport: { width: 900, height: 900 },
    });
    const originalIds = [await addVideo(sandbox, 'Beach'), await addPhoto(sandbox, 'Garden')];
    const app = new AppDriver(page.frameLocator('iframe'));
    const systemPanel = new AppDriver(page);
    await page.goto(url);

    await app.tapButton('Allow photo access');
    await systemPanel.tapButton('Allow Full Access');
    await app.openCompressSettings(['Beach', 'Garden']);
    await app.startQueue('Compare first');
    await app.waitUntilQueueFinished();
    await app.tapButton(/^Beach .*Compare/);
    await app.tapButton('Save copy');
    await app.getControl('heading', 'Garden').waitFor();
    await app.tapButton('Save copy');
    await app.openTab('Review');
    await app.getControl('button', 'Delete originals (2)').waitFor();
    await app.requestDeletion();
    await systemPanel.tapButton('Delete');
    await app.waitForText('2 originals moved to Recently Deleted.');

    expect((await listTrashedIds(sandbox)).sort()).toEqual(originalIds.sort());
    expect(await listCopyIds(sandbox)).toHaveLength(2);
  });

  it('lets an archivist check the date and location of a saved copy, and keep the original', async () => {
    const { app, sandbox, launchApp } = await openPreview();
    const attributes = {
      capturedAtMs: Date.parse('2019-05-04T08:00:00Z'),
      location: { latitude: -33.86, longitude: -70.65, altitudeMeters: null },
    };
    await addPhoto(sandbox, 'Santiago', attributes);
    await launchApp();

    await app.compressAndSave(['Santiago']);
    await app.tapButton('Review originals');
    await app.tapButton(/^Santiago .*Copy verified/);
    await app.waitForText(/Kept:.*date.*location/);
    await app.tapButton('Back');
    await app.requestDeletion();
    await waitForPrompt(sandbox.system, 'deletion');
    await sandbox.system.answerDeletionPrompt('declined');
    await app.waitForText('You declined. 1 original was kept.');

    const copies = await sandbox.services.library.lookUpAssets(await listCopyIds(sandbox));
    expect(copies).toMatchObject([{ snapshot: { attributes } }]);
    expect(await listTrashedIds(sandbox)).toEqual([]);
  });
});
