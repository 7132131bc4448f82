import type { Preview } from './launch-preview';

/** From a queue's list of jobs to both pictures on screen. */
export async function openCompare({ app }: Preview, fileStem: string): Promise<void> {
  await app.tapButton(new RegExp(`^${fileStem} .*Compare`));
  await app.getControl('button', 'Zoom in').waitFor();
}

/** For a photo or a paused video. */
export async function waitForFullDetail({ page }: Pick<Preview, 'page'>): Promise<void> {
  await page.getByTestId('copy-still').first().waitFor({ state: 'attached' });
  await page.getByLabel('Loading full detail').waitFor({ state: 'hidden' });
}

/** From 1× to `targetScale`, a power of two. */
export async function zoomIn({ app }: Pick<Preview, 'app'>, targetScale: number): Promise<void> {
  for (let scale = 2; scale <= targetScale; scale *= 2) {
    await app.tapButton('Zoom in');
    await app.getControl('button', `${scale}×, reset zoom`).waitFor();
  }
}
