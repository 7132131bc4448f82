import { expect, inject, onTestFinished } from 'vitest';
import {
  launchPreview,
  type Preview,
  type PreviewOptions,
} from '../../../dev/automation/launch-preview';

/** Lasts until the test ends, and fails it on a console error or a request to another origin. */
export async function openPreview(options?: PreviewOptions): Promise<Preview> {
  const preview = await launchPreview(inject('pageDirectory'), options);
  onTestFinished(async () => {
    const problems = [...preview.problems];
    await preview.close();
    expect(problems).toEqual([]);
  });
  return preview;
}
