import { describe, expect, it } from 'vitest';
import { AppDriver } from '../../dev/automation/app-driver';
import { drawPicture } from '../support';
import { openPreview } from './support/open-preview';

describe('the preview page', () => {
  it('adds a dropped file to the library, with its name as text', async () => {
    const { page, url } = await openPreview({ viewport: { width: 900, height: 900 } });
    const app = new AppDriver(page.frameLocator('iframe'));
    await page.goto(url);
    await app.waitForText('No photos or videos');

    const dataTransfer = await page.evaluateHandle(
      (bytes) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(bytes)], '-i <b>$(a) 100%.jpg'));
        return transfer;
      },
      [...(await drawPicture().jpeg().toBuffer())],
    );
    await page.dispatchEvent('body', 'drop', { dataTransfer });

    expect(await app.getControl('checkbox', /Photo/).getAttribute('aria-label')).toContain(
      '-i <b>$(a) 100%,',
    );
  });

  it('hands the sandbox to the page that opened last', async () => {
    const { app, page, url, launchApp } = await openPreview();
    await launchApp();
    await app.waitForText('No photos or videos');

    const secondPage = await page.context().browser().newPage();
    await secondPage.goto(`${url}/app.html`);

    await new AppDriver(secondPage).waitForText('No photos or videos');
    await expect.poll(() => page.textContent('main')).toContain('Pare is open in another tab.');
  });
});
