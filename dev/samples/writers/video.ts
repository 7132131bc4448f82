import { readFile, rm, writeFile } from 'node:fs/promises';
import { formatIso6709, formatQuickTimeDate } from '@pare/formats';
import { runProgram } from '../../services/tools/run-program';
import { drawLandscape } from '../landscape';
import type { Sample } from '../sample-types';

const MAX_PAN_PIXELS_PER_SEC = 60;
const SWAY_PIXELS = 8;
const SDR_FILTER = 'setparams=range=tv:color_primaries=bt709:color_trc=bt709:colorspace=bt709';
/** HLG's curve is compatible with SDR's, so only the primaries need converting. */
const HLG_FILTER = [
  'colorspace=iall=bt709:all=bt2020:format=yuv420p',
  'setparams=range=tv:color_primaries=bt2020:color_trc=arib-std-b67:colorspace=bt2020nc',
].join(',');
/** As a phone's camera records: 8 Mbps at 720p. */
const H264_BITS_PER_SEC_PER_PIXEL = 8.7;
const X265_PARAMETERS = 'qp=14:bframes=0:rc-lookahead=0:no-deblock=1:pools=1:log-level=error';
const HEVC_ARGUMENTS = ['-c:v', 'libx265', '-tag:v', 'hvc1', '-x265-params', X265_PARAMETERS];
/** A `vexu` box whose `eyes` and `stri` boxes declare a left and a right view. */
const STEREO_VIEW_BOX = Buffer.from(
  '0000001d7665787500000015657965730000000d737472690000000003',
  'hex',
);

/** A hand-held pan across a landscape, with sensor grain and the sound of wind. */
export async function writeVideo(sample: Sample): Promise<void> {
  const { format, landscape, size, durationSec = 6, framesPerSec = 30 } = sample;
  // A whole number, so that cropping alone pans smoothly.
  const panPixelsPerFrame = Math.floor(MAX_PAN_PIXELS_PER_SEC / framesPerSec);
  const backdropPath = `${sample.filePath}.png`;
  const backdropSize = {
    width: size.width + durationSec * framesPerSec * panPixelsPerFrame,
    height: size.height + 2 * SWAY_PIXELS,
  };
  const backdrop = await drawLandscape(landscape, backdropSize);
  await backdrop.png({ compressionLevel: 0 }).toFile(backdropPath);

  const isHdr = format === 'hlg-video';
  const cropOrigin = `n*${panPixelsPerFrame}:${SWAY_PIXELS}*(1+sin(t*1.3))`;
  const videoFilters = [
    'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p',
    isHdr ? HLG_FILTER : SDR_FILTER,
    `loop=-1:size=1,setpts=N/${framesPerSec}/TB`,
    `crop=${size.width}:${size.height}:${cropOrigin}:exact=1`,
    // Grain that changes with each frame would double x265's time.
    format === 'h264' ? 'noise=c0s=4:c0f=t' : 'null',
  ];
  const h264BitsPerSec = Math.round(size.width * size.height * H264_BITS_PER_SEC_PER_PIXEL);
  const [, , seed] = landscape;
  const windSource = `anoisesrc=color=brown:amplitude=0.25:seed=${seed},tremolo=f=0.2:d=0.7`;
  await runProgram(
    'ffmpeg',
    [
      ['-loglevel', 'error', '-filter_threads', '1', '-f', 'image2', '-pattern_type', 'none'],
      ['-framerate', `${framesPerSec}`, '-i', backdropPath, '-f', 'lavfi', '-i', windSource],
      ['-t', `${durationSec}`, '-vf', videoFilters.join(','), '-r', `${framesPerSec}`],
      format === 'h264' ? ['-c:v', 'libx264', '-b:v', `${h264BitsPerSec}`] : HEVC_ARGUMENTS,
      ['-preset', 'ultrafast', '-threads', '1', '-g', `${framesPerSec / 2}`],
      ['-pix_fmt', isHdr ? 'yuv420p10le' : 'yuv420p'],
      ['-c:a', 'aac', '-aac_coder', 'fast', '-ac', '2', '-b:a', '192k'],
      [...buildMetadataArguments(sample), '-f', 'mov', sample.filePath],
    ].flat(),
  );
  await rm(backdropPath);
}

/** A single view that is only marked as stereo, because FFmpeg cannot write MV-HEVC. */
export async function writeSpatialVideo(sample: Sample): Promise<void> {
  await writeVideo(sample);
  const movie = await readFile(sample.filePath);
  // `moov` follows the media data, so it can grow without invalidating the chunk offsets.
  let boxOffset = movie.lastIndexOf('moov') - 4;
  for (const boxType of ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd', 'hvc1']) {
    boxOffset = movie.indexOf(boxType, boxOffset) - 4;
    movie.writeUInt32BE(movie.readUInt32BE(boxOffset) + STEREO_VIEW_BOX.length, boxOffset);
  }
  const insertionOffset = movie.indexOf('hvcC', boxOffset) - 4;
  await writeFile(sample.filePath, [
    movie.subarray(0, insertionOffset),
    STEREO_VIEW_BOX,
    movie.subarray(insertionOffset),
  ]);
}

function buildMetadataArguments({ capturedAtMs, location }: Sample): string[] {
  const timestamp = `${new Date(capturedAtMs).toISOString().slice(0, 19)}+00:00`;
  return [
    ['-movflags', 'use_metadata_tags+write_colr', '-metadata', `creation_time=${timestamp}`],
    ['-metadata', `com.apple.quicktime.creationdate=${formatQuickTimeDate(timestamp)}`],
    ['-metadata', `com.apple.quicktime.location.ISO6709=${formatIso6709(location)}`],
  ].flat();
}
