import { zoomIn } from '../compare-driver';
import type { TourContext } from './tour-context';

export async function tourLibrary({
  app,
  page,
  items,
  launchApp,
  visitState,
}: TourContext): Promise<void> {
  await launchApp();
  await app.waitForText(/^About .* could be freed/);
  await app.selectItems([items.video, items.photo, items.livePhoto]);
  await visitState('library');
  await app.tapButton('View selected items');
  await app.getControl('button', 'Next item').waitFor();
  await visitState('library-viewer');
  await app.tapButton('Zoom');
  await zoomIn({ app }, 2);
  await page.getByLabel('Loading full detail').waitFor({ state: 'hidden' });
  await visitState('library-viewer-zoomed');
  await app.tapButton('Show controls');
  await app.tapButton('Back');

  await app.pickOption('Sort order', 'Largest');
  await visitState('library-by-size');
  await app.pickOption('Sort order', 'Newest');

  await app.pickOption('Minimum size', '1\u00a0GB or more');
  await app.waitForText('Nothing matches');
  await visitState('library-no-match');
  await app.tapButton('Clear filters');
}
