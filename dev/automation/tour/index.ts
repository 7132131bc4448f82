import { tourAbout } from './about';
import { tourEmptyTabs, tourGate } from './first-run';
import { tourLibrary } from './library';
import { tourCompare, tourCompressSettings, tourQueue } from './queue';
import { tourReview } from './review';
import type { TourContext } from './tour-context';

export type { TourItems } from './tour-context';

/** Walks through every screen and state once, for screenshots and accessibility audits. */
export async function tourApp(context: TourContext): Promise<void> {
  await tourGate(context);
  await tourEmptyTabs(context);
  await context.importItems();
  await tourLibrary(context);
  await tourCompressSettings(context);
  await tourQueue(context);
  await tourCompare(context);
  await tourReview(context);
  await tourAbout(context);
}
