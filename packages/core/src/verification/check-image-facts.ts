import type {
  ColorProfile,
  ImageInfo,
  LosslessPngPlan,
  PhotoPlan,
  PropertyMismatch,
} from '@pare/contracts';

import { countPixels } from '../planning';
import { collectMismatches, createMetadataChecks, type FactCheck } from './fact-checks';
import { formatSize } from './labels';

function createPhotoSizeCheck(plan: PhotoPlan, output: ImageInfo): FactCheck {
  // Platform scalers take a long edge and round the short one in their own way.
  const tolerance = countPixels(plan.displaySize) < countPixels(plan.source.displaySize) ? 1 : 0;
  return {
    property: 'dimensions',
    expected: formatSize(plan.displaySize),
    actual: formatSize(output.displaySize),
    isMatch:
      Math.abs(output.displaySize.width - plan.displaySize.width) <= tolerance &&
      Math.abs(output.displaySize.height - plan.displaySize.height) <= tolerance,
  };
}

function createPhotoChecks(plan: PhotoPlan, output: ImageInfo): FactCheck[] {
  const expectedProfile = plan.keepColorProfile ? plan.source.colorProfile : 'srgb';
  const hasMotion = output.isAnimated || output.embeddedVideoBytes > 0;
  return [
    { property: 'format', expected: plan.format, actual: output.format },
    createPhotoSizeCheck(plan, output),
    {
      property: 'hdr',
      expected: plan.keepGainMap ? 'a gain map' : 'SDR',
      actual: output.hdrTransfer ?? 'SDR',
      isMatch: output.hdrTransfer === null && (output.hasGainMap || !plan.keepGainMap),
    },
    {
      property: 'color-profile',
      expected: expectedProfile,
      actual: output.colorProfile,
      isMatch:
        output.colorProfile === expectedProfile ||
        (output.colorProfile === 'gray' && plan.source.colorProfile === 'gray'),
    },
    { property: 'motion', expected: 'a still', actual: hasMotion ? 'motion' : 'a still' },
  ];
}

/** A lossless copy may store the same samples in another colour type, such as grey for RGB. */
function getPngProfile({ colorProfile }: ImageInfo): ColorProfile {
  return colorProfile === 'gray' ? 'srgb' : colorProfile;
}

function createPngChecks({ source }: LosslessPngPlan, output: ImageInfo): FactCheck[] {
  return [
    { property: 'format', expected: 'png', actual: output.format },
    {
      property: 'dimensions',
      expected: formatSize(source.displaySize),
      actual: formatSize(output.displaySize),
    },
    {
      property: 'picture',
      expected: `orientation ${source.orientation}`,
      actual: `orientation ${output.orientation}`,
    },
    { property: 'color-profile', expected: getPngProfile(source), actual: getPngProfile(output) },
  ];
}

/** Exif always has room for the offset, whereas an MP4 movie header stores only the instant. */
function createOffsetChecks(plan: PhotoPlan | LosslessPngPlan, output: ImageInfo): FactCheck[] {
  const expected = plan.metadata.capturedAt?.match(/[+-]\d\d:\d\d$/)?.[0];
  const actual = output.metadata.capturedAt;
  return expected && actual
    ? [
        {
          property: 'date',
          expected: `the offset ${expected}`,
          actual,
          isMatch: actual.endsWith(expected),
        },
      ]
    : [];
}

export function checkImageFacts(
  plan: PhotoPlan | LosslessPngPlan,
  output: ImageInfo,
): PropertyMismatch[] {
  return collectMismatches([
    ...(plan.type === 'photo' ? createPhotoChecks(plan, output) : createPngChecks(plan, output)),
    ...createMetadataChecks(plan.metadata, output.metadata),
    ...createOffsetChecks(plan, output),
  ]);
}
