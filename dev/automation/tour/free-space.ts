import type { TourContext } from './tour-context';

export async function tourFreeSpace({
  app,
  encoderControl,
  visitState,
}: TourContext): Promise<void> {
  await app.openTab('Library');
  await app.tapButton(/^About .* could be freed/);
  await app.waitForText('Where the space is');
  await visitState('free-space');
  await app
    .getControl('heading', /^What Pare will compress/)
    .evaluate((heading) => heading.scrollIntoView());
  await visitState('free-space-items');

  await Promise.all([encoderControl.holdRun(), app.tapButton('Start compressing')]);
  await app.waitForText('Round 1');
  await visitState('free-space-goal');
  await app.tapButton('Back');
  await app.waitForText('Making smaller copies');
  await visitState('library-with-goal');

  await app.tapButton(/Making smaller copies/);
  await app.tapButton('Stop');
  await visitState('free-space-stop');
  await app.tapSheetButton('Stop');
}
