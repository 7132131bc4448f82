import assert from 'node:assert/strict';
import type { Job, Preset } from '@pare/contracts';
import { ExecaError } from 'execa';

import { runFfmpeg } from '../support/generate-video';
import { readPhotoTags, readVideoTags } from '../support/read-capture-tags';
import { measureDifference, readPhoto, readPhotoPixels } from '../support/read-photo';
import { probeVideo, readAudioSamples } from '../support/read-video';
import { checkCaptureTags } from './check-inspection';
import { computeFloorShare } from './check-outcome';
import type { ManifestEntry } from './manifest';

const THUMBNAIL_EDGE = 16;
const MAX_THUMBNAIL_DIFFERENCE = 8;
const MAX_OVERSHOOT = 1.05;
/** Rate control cannot settle on a shorter clip. */
const MIN_TARGETED_DURATION_SEC = 10;

interface CopyPaths {
  sourcePath: string;
  copyPath: string;
}

async function readPhotoThumbnail(filePath: string, { hasAlpha }: ManifestEntry) {
  // libheif's PNG writer refuses some ICC profiles, and phones write JPEGs that raise warnings.
  const image = await readPhoto(filePath, {
    heifIntermediate: hasAlpha ? 'png' : 'jpg',
    failOn: 'error',
  });
  const { width, height } = (await image.metadata()).autoOrient;
  // Several pixels go into each sample, so that chroma subsampling does not count as a difference.
  const edge = Math.min(THUMBNAIL_EDGE, Math.ceil(Math.min(width, height) / 8));
  image.flatten().resize(edge, edge, { fit: 'fill' }).toColourspace('srgb');
  return { size: `${width}x${height}`, pixels: await image.raw().toBuffer() };
}

function readVideoThumbnail(filePath: string): Promise<Uint8Array> {
  const filter = `scale=${THUMBNAIL_EDGE}:${THUMBNAIL_EDGE},format=gray`;
  return runFfmpeg([
    '-i',
    filePath,
    '-map',
    '0:v:0',
    '-vf',
    filter,
    '-frames:v',
    '1',
    '-f',
    'rawvideo',
    '-',
  ]);
}

function checkResemblance(source: Uint8Array, copy: Uint8Array) {
  const difference = measureDifference(source, copy);
  assert.ok(
    difference <= MAX_THUMBNAIL_DIFFERENCE,
    `The upright pictures differ by ${difference.toFixed(1)} levels`,
  );
}

async function measureLoudness(filePath: string): Promise<number> {
  const samples = await readAudioSamples(filePath);
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0));
}

async function checkVideoCopy(entry: ManifestEntry, paths: CopyPaths, job: Job, preset: Preset) {
  const { sourcePath, copyPath } = paths;
  checkCaptureTags(entry, await readVideoTags(copyPath));
  checkResemblance(await readVideoThumbnail(sourcePath), await readVideoThumbnail(copyPath));

  const { video, audio, bytes, durationSec } = await probeVideo(copyPath);
  assert.equal(Boolean(audio), Boolean(entry.audioTracks), 'The copy gained or lost its audio');
  if (audio) {
    const isAudible = (await measureLoudness(copyPath)) >= (await measureLoudness(sourcePath)) / 2;
    assert.ok(isAudible, 'The copy is less than half as loud as its source');
  }
  if (entry.hdr) {
    assert.match(`${video.pix_fmt} ${video.color_transfer}`, /10le (smpte2084|arib-std-b67)/);
  }
  const targetBytes = (job.sourceBytes * preset.targetValue) / 100;
  if (
    durationSec >= MIN_TARGETED_DURATION_SEC &&
    (await computeFloorShare(sourcePath, preset)) < preset.targetValue / 100
  ) {
    assert.ok(
      bytes <= targetBytes * MAX_OVERSHOOT,
      `${bytes} bytes exceed the target of ${targetBytes}`,
    );
  }
}

async function checkPhotoCopy(entry: ManifestEntry, paths: CopyPaths) {
  const { sourcePath, copyPath } = paths;
  if (copyPath.endsWith('.png')) {
    const difference = measureDifference(
      await readPhotoPixels(sourcePath),
      await readPhotoPixels(copyPath),
    );
    assert.equal(difference, 0, 'The lossless copy has different pixels');
  } else {
    const copy = await readPhotoThumbnail(copyPath, entry);
    assert.equal(copy.size, `${entry.width}x${entry.height}`);
    // Older libheif refuses HEICs from recent iPhones, which leaves only their size to compare.
    const source = await readPhotoThumbnail(sourcePath, entry).catch((error) => {
      assert.ok(error instanceof ExecaError, error);
      return null;
    });
    if (source) {
      checkResemblance(source.pixels, copy.pixels);
    }
  }
  checkCaptureTags(entry, await readPhotoTags(copyPath));
}

/** Judges a saved copy with ffprobe, FFmpeg, sharp, libheif and ExifReader alone. */
export function checkCopy(entry: ManifestEntry, paths: CopyPaths, job: Job, preset: Preset) {
  return entry.kind === 'video'
    ? checkVideoCopy(entry, paths, job, preset)
    : checkPhotoCopy(entry, paths);
}
