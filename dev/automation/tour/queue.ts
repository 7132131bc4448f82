import { BYTES_PER_MB } from '@pare/contracts';
import type { TourContext } from './tour-context';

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

export async function tourQueue({ app, sandbox, items, visitState }: TourContext): Promise<void> {
  const { system } = sandbox;
  await app.getControl('button', 'Start').waitFor();
  await visitState('queue-draft');

  await system.updateSettings({ freeBytes: 100 * BYTES_PER_MB });
  await app.tapButton('Start');
  await app.waitForText('Paused until there is more free space');
  await visitState('queue-out-of-space');

  await system.updateSettings({ freeBytes: 64_000 * BYTES_PER_MB, isOnline: false });
  await app.tapButton('Retry failed');
  await app.waitForText(/^Compressing \d/);
  await visitState('queue-running');
  await system.updateSettings({ isForeground: false });
  await app.waitForText('Compression paused while the app is in the background');
  await visitState('queue-background');

  await system.updateSettings({ isForeground: true });
  await app.waitUntilQueueFinished();
  await visitState('queue-finished');
  await app.tapButton(`Actions for ${items.video}`);
  await visitState('queue-job-actions');
  await app.tapButton('Close');
}
