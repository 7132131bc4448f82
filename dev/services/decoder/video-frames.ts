import type { Readable } from 'node:stream';
import { FRAME_TOLERANCE_SEC, PareError, type PixelSize, type VideoInfo } from '@pare/contracts';
import pLimit from 'p-limit';
import {
  buildApertureFilters,
  buildInputArguments,
  buildSeekOptions,
  type VideoFile,
} from '../tools/ffmpeg-options';
import { runProgram } from '../tools/run-program';
import {
  FRAME_TIME_FILTERS,
  listSeekTimes,
  MICROSECONDS_PER_SEC,
  parseFrameTimes,
} from './frame-times';

// A seek costs the start of a process, and the frames since the previous key frame. Phones and Pare
// write one at least every 2 s, so it is 1 s away on average.
const PROCESS_START_COST_PIXELS = 20_000_000;
const KEY_FRAME_DISTANCE_SEC = 1;
const MAX_CONCURRENT_PASSES = 4;

const BYTES_PER_PIXEL = { gray: 1, rgb24: 3, rgba: 4 };

interface FrameRequest<Picture> {
  /** Ascending. */
  timesSec: number[];
  /** Applied to the selected frames only. They must produce `size`. */
  filters: string[];
  size: PixelSize;
  pixelFormat: keyof typeof BYTES_PER_PIXEL;
  /** Called as each frame arrives, so that whole frames need not stay in memory. */
  convertPixels(pixels: Uint8Array): Picture;
  signal?: AbortSignal;
}

interface DecodedFrame<Picture> {
  timeSec: number;
  picture: Picture;
}

/** Starts a new group wherever seeking is cheaper than decoding up to the next time. */
function groupTimes(timesSec: number[], { displaySize, framesPerSec }: VideoInfo): number[][] {
  const pixelsPerSec = displaySize.width * displaySize.height * framesPerSec;
  const maxGapSec = KEY_FRAME_DISTANCE_SEC + PROCESS_START_COST_PIXELS / pixelsPerSec;
  const groups: number[][] = [];
  timesSec.forEach((timeSec, index) => {
    if (index === 0 || timeSec - timesSec[index - 1] > maxGapSec) {
      groups.push([]);
    }
    groups[groups.length - 1].push(timeSec);
  });
  return groups;
}

/** A binary search for the index of the first of `timesSec` that a frame is early enough for. */
function buildIndexExpression(timesSec: number[], low = 0, high = timesSec.length): string {
  if (low === high) {
    return `${low}`;
  }
  const middle = Math.floor((low + high) / 2);
  const latestPts = Math.round((timesSec[middle] + FRAME_TOLERANCE_SEC) * MICROSECONDS_PER_SEC);
  const earlier = buildIndexExpression(timesSec, low, middle);
  return `if(lte(PTS,${latestPts}),${earlier},${buildIndexExpression(timesSec, middle + 1, high)})`;
}

/**
 * `select` cannot look ahead to tell whether a frame is the last one before a time, but `fps` can.
 * So each frame is stamped with its index in `timesSec`, and `fps` emits one frame per index.
 */
function buildSelectionFilters(timesSec: number[]): string[] {
  // The fraction rounds down for frames but up for the end of the stream, which keeps the last frame.
  return [
    `setpts='(${buildIndexExpression(timesSec)}+0.25)/TB'`,
    'fps=1:start_time=0:eof_action=pass',
  ];
}

async function* splitFrames(stream: Readable, frameBytes: number): AsyncGenerator<Uint8Array> {
  let frame = new Uint8Array(frameBytes);
  let filledBytes = 0;
  for await (let chunk of stream as AsyncIterable<Buffer>) {
    while (chunk.length > 0) {
      const copiedBytes = chunk.copy(frame, filledBytes);
      chunk = chunk.subarray(copiedBytes);
      filledBytes += copiedBytes;
      if (filledBytes === frameBytes) {
        yield frame;
        frame = new Uint8Array(frameBytes);
        filledBytes = 0;
      }
    }
  }
}

/** Decodes forward from the key frame at `seekSec`. Resolves with `null` if that is too late. */
async function runPass<Picture>(
  video: VideoFile,
  { timesSec, filters, size, pixelFormat, convertPixels, signal }: FrameRequest<Picture>,
  seekSec: number,
): Promise<DecodedFrame<Picture>[] | null> {
  const passFilters = [
    ...FRAME_TIME_FILTERS,
    ...buildSelectionFilters(timesSec),
    ...buildApertureFilters(video.info),
    ...filters,
  ];
  const passArguments = [
    buildInputArguments(video, ['-copyts', '-noaccurate_seek', ...buildSeekOptions(seekSec)]),
    ['-vf', passFilters.join(',')],
    ['-frames:v', `${timesSec.length}`, '-fps_mode', 'passthrough', '-threads', '1'],
    ['-pix_fmt', pixelFormat, '-f', 'rawvideo', 'pipe:1'],
  ].flat();
  const frameBytes = size.width * size.height * BYTES_PER_PIXEL[pixelFormat];
  const pictures: Picture[] = [];
  const log = await runProgram('ffmpeg', passArguments, {
    signal,
    async readOutput(stdout) {
      for await (const pixels of splitFrames(stdout, frameBytes)) {
        pictures.push(convertPixels(pixels));
      }
    },
  });

  const frameTimesSec = parseFrameTimes(log);
  const findFrameTime = (timeSec: number): number | undefined =>
    frameTimesSec.findLast((frameTimeSec) => frameTimeSec <= timeSec + FRAME_TOLERANCE_SEC);
  const hasStartedLate = seekSec > 0 && findFrameTime(timesSec[0]) === undefined;
  if (hasStartedLate || pictures.length === 0) {
    return null;
  }
  return timesSec.map((timeSec, index) => ({
    timeSec: findFrameTime(timeSec) ?? frameTimesSec[0],
    picture: pictures[Math.min(index, pictures.length - 1)],
  }));
}

async function decodeGroup<Picture>(
  video: VideoFile,
  request: FrameRequest<Picture>,
): Promise<DecodedFrame<Picture>[]> {
  for (const seekSec of listSeekTimes(request.timesSec[0])) {
    const frames = await runPass(video, request, seekSec);
    if (frames) {
      return frames;
    }
  }
  throw new PareError('decode-failed', 'The video track has no decodable frame');
}

/** The upright frame that is on screen at each of `request.timesSec`, with its own time. */
export async function decodeFrames<Picture>(
  video: VideoFile,
  request: FrameRequest<Picture>,
): Promise<DecodedFrame<Picture>[]> {
  const groups = groupTimes(request.timesSec, video.info);
  const frameGroups = await pLimit(MAX_CONCURRENT_PASSES).map(groups, (timesSec) =>
    decodeGroup(video, { ...request, timesSec }),
  );
  return frameGroups.flat();
}
