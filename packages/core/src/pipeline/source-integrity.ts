import type { CancellationSignal, PlannedWork, Services } from '@pare/contracts';
import { assertCompleteJpegScan } from '@pare/formats';

import { openByteSource } from './inspect-uri';

const SAMPLE_EDGE = 128;
const BYTES_PER_PIXEL = 4;
/** What a JPEG block without data decodes to, give or take a colour profile's conversion. */
const FILL_LEVEL = 128;
const FILL_LEVEL_TOLERANCE = 3;

/** The orientation can put the last stored block in any corner. */
function hasFilledCorner(rgba: Uint8Array): boolean {
  const pixelCount = SAMPLE_EDGE ** 2;
  return [0, SAMPLE_EDGE - 1, pixelCount - SAMPLE_EDGE, pixelCount - 1].some((pixelIndex) =>
    rgba
      .subarray(pixelIndex * BYTES_PER_PIXEL, pixelIndex * BYTES_PER_PIXEL + 3)
      .every((level) => Math.abs(level - FILL_LEVEL) <= FILL_LEVEL_TOLERANCE),
  );
}

/**
 * Decoders draw the missing part of a cut JPEG grey and report no error, so its copy would pass
 * verification. Counting its blocks is exact but slow, so only a grey corner leads to that.
 */
export async function assertCompleteSource(
  { decoder, files }: Pick<Services, 'decoder' | 'files'>,
  { plan, source: { uri } }: PlannedWork,
  signal: CancellationSignal,
): Promise<void> {
  if (plan.type !== 'photo' || plan.source.format !== 'jpeg') {
    return;
  }
  const [{ planes }] = await decoder.sampleFrames({
    uri,
    timesSec: null,
    scaledSize: { width: SAMPLE_EDGE, height: SAMPLE_EDGE },
    regions: null,
    pixelFormat: 'rgba',
  });
  if (hasFilledCorner(planes[0])) {
    await assertCompleteJpegScan(await openByteSource(files, uri), signal);
  }
}
