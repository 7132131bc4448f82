import path from 'node:path';
import { expect, it } from 'vitest';
import { tourApp } from '../../dev/automation/tour';
import { SAMPLE_ITEMS } from '../../dev/automation/tour/tour-context';
import { createTemporaryPath, drawPicture, generatePhoto, generateVideo } from '../support';
import { openPreview } from './support/open-preview';
import { auditScreen } from './support/screen-audit';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' } as const;

/** Imports small files in place of the two samples that take longest to encode. */
async function replaceLargeSamples(sandbox) {
  const { video, photo } = SAMPLE_ITEMS;
  const pathsByStem = {
    [video]: await generateVideo(createTemporaryPath(`${video}.mp4`)),
    [photo]: await generatePhoto(createTemporaryPath(`${photo}.jpg`), drawPicture(800, 600)),
  };
  const { importFile } = sandbox;
  sandbox.importFile = (filePath, options) => {
    const smallPath = pathsByStem[path.parse(filePath).name];
    return smallPath
      ? importFile(smallPath, { capturedAtMs: Date.now() })
      : importFile(filePath, options);
  };
}

it('has no accessibility or layout finding on any screen', { timeout: 900_000 }, async () => {
  const preview = await openPreview(SMALL_PHONE);
  await replaceLargeSamples(preview.sandbox);
  const findings = [];

  await tourApp(preview, async (stateName) => {
    findings.push(
      ...(await auditScreen(preview.page)).map((finding) => `${stateName}: ${finding}`),
    );
  });

  expect(findings).toEqual([]);
});

it('reports each kind of fault that is injected into a screen', async () => {
  const { app, page, launchApp } = await openPreview(SMALL_PHONE);
  await launchApp();
  await app.openTab('Queue');
  await app.getControl('button', 'Go to Library').waitFor();

  await page.evaluate(() => document.body.prepend(document.createElement('button')));
  await page.addStyleTag({
    content: `
      #root [role=tab] { min-height: 40px; max-height: 40px }
      #root h1 { white-space: pre; align-self: flex-start }
      #root [role=button] { flex-grow: 1 }
      @media (prefers-color-scheme: dark) { [role=button] div { color: #48c !important } }`,
  });

  expect(await auditScreen(page)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^button-name: /),
      expect.stringMatching(/^target under 44 pt/),
      'at 200%, clipped text: Nothing in the queue',
      expect.stringMatching(/in Yoga, .* Go to Library$/),
      expect.stringMatching(/^color-contrast: .*Go to Library/),
    ]),
  );
});
