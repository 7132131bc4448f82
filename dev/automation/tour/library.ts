import type { TourContext } from './tour-context';

export async function tourLibrary({
  app,
  items,
  launchApp,
  visitState,
}: TourContext): Promise<void> {
  await launchApp();
  await app.tapButton(/^About .* could be freed/);
  await app.waitForText('Where the space is');
  await visitState('free-space');
  await app.tapButton('Back');

  await app.selectItems([items.video, items.photo, items.livePhoto]);
  await visitState('library');
  await app.tapButton('View selected items');
  await app.getControl('button', 'Next item').waitFor();
  await visitState('library-viewer');
  await app.tapButton('Back');

  await app.pickOption('Sort order', 'Largest');
  await visitState('library-by-size');
  await app.pickOption('Sort order', 'Newest');
}
