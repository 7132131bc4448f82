import { BYTES_PER_MB } from '@pare/contracts';
import { findAssetId, type TourContext } from './tour-context';

export async function tourCompressSettings({ app, items, visitState }: TourContext): Promise<void> {
  await app.openCompressSettings([]);
  await app.waitForText('The copies will not keep');
  await visitState('compress');
  await app.tapButton('Back');

  await app.openCompressSettings([items.secondPhoto, items.raw, items.cloudOnly, items.png]);
  await app.tapSegment('Auto');
  await app.waitForText('RAW not supported');
  await visitState('compress-auto');
  await app.getControl('button', 'Save as a preset').scrollIntoViewIfNeeded();
  await visitState('compress-photo-options');
  await app.tapButton('Save as a preset');
  await app.getControl('textbox', 'Preset name').fill('Holidays');
  await visitState('compress-save-preset');
  await app.tapButton('Save preset');
  await app.tapSegment('MB');
  await app.getControl('textbox', 'MB per item').fill('1,000');
  await visitState('compress-invalid-target');
  await app.tapSegment('Balanced');
  await app.tapButton('Add to queue');
}

export async function tourQueue(context: TourContext): Promise<void> {
  const { app, page, sandbox, encoderControl, items, visitState } = context;
  const { system } = sandbox;
  await app.getControl('button', 'Start').waitFor();
  await visitState('queue-draft');

  const heldUri = sandbox.getAssetUri(await findAssetId(context, items.secondPhoto));
  await system.updateSettings({ isOnline: false });
  await Promise.all([
    encoderControl.holdRun(({ sourceUri }) => sourceUri === heldUri),
    app.tapButton('Start'),
  ]);
  await app.waitForText('Compressing 4 of 7');
  await visitState('queue-running');

  const backgroundBanner = page.getByText('Compression paused while the app is in the background');
  await system.updateSettings({ isForeground: false });
  await backgroundBanner.waitFor();
  await visitState('queue-background');

  await system.updateSettings({ isForeground: true });
  await app.waitUntilQueueFinished();
  await backgroundBanner.waitFor({ state: 'hidden' });
  await visitState('queue-finished');
  await app.tapButton(`Actions for ${items.video}`);
  await visitState('queue-job-actions');
  await app.tapButton('Close');
}

/** A second queue, on a phone that is too full to encode any of it. */
export async function tourFullPhone({
  app,
  sandbox,
  items,
  visitState,
}: TourContext): Promise<void> {
  const { freeBytes } = await sandbox.system.getState();
  await sandbox.system.updateSettings({ freeBytes: 100 * BYTES_PER_MB });
  await app.openTab('Library');
  await app.openCompressSettings([items.secondVideo, items.hdrVideo]);
  await app.startQueue('Compress and save');
  await app.waitForText('Paused until there is more free space');
  await visitState('queue-out-of-space');

  await app.tapButton('Other queues');
  await visitState('queue-others');
  await app.tapButton('Close');

  await app.tapButton('Cancel queue');
  await visitState('queue-cancel');
  await app.tapSheetButton('Cancel queue');
  await app.waitUntilQueueFinished();
  await sandbox.system.updateSettings({ freeBytes });
}
