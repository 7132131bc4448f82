import type { Page } from 'playwright-core';

/** Counted in frames, so that a slow machine waits longer. */
const QUIET_FRAME_COUNT = 10;

/** Resolves once fonts and images have loaded, and no render or animation has changed the page. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async (quietFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (frameCount < quietFrameCount) {
      await new Promise(requestAnimationFrame);
      const isLoaded =
        document.fonts.status === 'loaded' && [...document.images].every((image) => image.complete);
      frameCount = isLoaded ? frameCount + 1 : 0;
    }
    observer.disconnect();
  }, QUIET_FRAME_COUNT);
}
