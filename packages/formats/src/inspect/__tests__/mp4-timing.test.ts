import { afterEach, describe, expect, it, vi } from 'vitest';
import { inspectMedia } from '..';
import {
  buildFullBox,
  encodeInt32,
  encodeInt64,
  joinBytes,
} from '../../../../../test/file-builders/bytes';
import {
  buildFragmentedMp4,
  buildMovieBox,
  buildMp4,
  FILE_TYPE_BOX,
  type TrackOptions,
} from '../../../../../test/file-builders/mp4';
import { TrackTimeline } from '../mp4/track-timeline';
import { createRecordingSource, inspectVideoBytes } from './builders/sources';

const inspectTrack = (track: TrackOptions) => inspectVideoBytes(buildMp4({ tracks: [track] }));

/** Twelve hours at 30 frames per second in 5.2 GB, with a 64-bit media box before the movie box. */
function createLongVideoSource() {
  const frameCount = 12 * 3600 * 30;
  const sampleBytes = 4000;
  const head = joinBytes(
    FILE_TYPE_BOX,
    encodeInt32(1),
    'mdat',
    encodeInt64(16 + frameCount * sampleBytes),
  );
  const track: TrackOptions = {
    durations: [[frameCount, 20]],
    sampleBytes,
    chunkOffset: head.length,
  };
  return createRecordingSource(head, frameCount * sampleBytes, buildMovieBox({ tracks: [track] }));
}

afterEach(() => {
  vi.restoreAllMocks();
});

describe('MP4 timing', () => {
  it('measures the samples, not the durations in the headers', async () => {
    expect(await inspectTrack({})).toMatchObject({
      durationSec: 2,
      frameCount: 60,
      framesPerSec: 30,
      videoBitsPerSec: 2400,
    });
  });

  it('averages a variable frame rate', async () => {
    const info = await inspectTrack({
      durations: [
        [60, 10],
        [2, 300],
      ],
    });
    expect(info).toMatchObject({ durationSec: 2, framesPerSec: 31, maxFrameDurationSec: 0.5 });
  });

  it('counts only the frames inside the edit', async () => {
    const info = await inspectTrack({
      durations: [
        [2, 600],
        [60, 20],
      ],
      edits: [[600, 1200]],
    });
    expect(info).toMatchObject({ durationSec: 1, frameCount: 30, framesPerSec: 30 });
  });

  it('counts only the bytes inside the edit', async () => {
    const tableBoxes = buildFullBox('stsz', encodeInt32(0, 3, 900, 40, 60));
    const info = await inspectTrack({
      durations: [
        [1, 600],
        [2, 300],
      ],
      edits: [[600, 600]],
      tableBoxes,
    });
    expect(info.videoBitsPerSec).toBe(800);
  });

  it('counts only the bytes inside an edit that splits a run', async () => {
    const tableBoxes = buildFullBox('stsz', encodeInt32(0, 4, 500, 40, 60, 500));
    const info = await inspectTrack({ durations: [[4, 300]], edits: [[600, 300]], tableBoxes });
    expect(info.videoBitsPerSec).toBe(800);
  });

  it('adds up several edits and leaves out an empty one', async () => {
    const info = await inspectTrack({
      edits: [
        [300, -1],
        [300, 0],
        [300, 900],
      ],
    });
    expect(info).toMatchObject({ durationSec: 1, frameCount: 30 });
  });

  it('keeps the frame rate when an edit cuts the last frame short', async () => {
    expect(await inspectTrack({ edits: [[66, 0]] })).toMatchObject({
      durationSec: 0.11,
      frameCount: 4,
      framesPerSec: 30,
    });
  });

  it('applies the edit to presentation times, not decoding times', async () => {
    const info = await inspectTrack({ compositionOffsets: [[60, 40]], edits: [[1200, 40]] });
    expect(info).toMatchObject({ durationSec: 2, frameCount: 60 });
  });

  it('finds a pause that only the composition offsets of the last frame express', async () => {
    const info = await inspectTrack({
      compositionOffsets: [
        [59, 0],
        [1, 580],
      ],
    });
    expect(info.maxFrameDurationSec).toBe(1);
  });

  it('accepts a last frame of duration 0', async () => {
    expect(
      await inspectTrack({
        durations: [
          [59, 20],
          [1, 0],
        ],
      }),
    ).toMatchObject({ durationSec: 2, framesPerSec: 30 });
  });

  it('adds up the fragments of a fragmented file', async () => {
    const info = await inspectVideoBytes(buildFragmentedMp4(3));
    expect(info).toMatchObject({ durationSec: 3, frameCount: 90, videoBitsPerSec: 2400 });
  });

  it('reads only the headers of a file over 4 GB', async () => {
    const source = createLongVideoSource();
    expect(await inspectMedia(source)).toMatchObject({ durationSec: 12 * 3600, framesPerSec: 30 });
    expect(source.usage).toEqual({ readCount: 2, byteCount: 64 * 1024 });
  });

  it('measures a video past the duration limit without walking its reordered frames', async () => {
    const addRun = vi.spyOn(TrackTimeline.prototype, 'addRun');
    const minuteCount = 13 * 60;
    const info = await inspectTrack({
      durations: [[minuteCount, 60 * 600]],
      compositionOffsets: Array.from({ length: minuteCount }, (_, index) => [1, index % 2]),
      sampleBytes: 1,
    });
    expect(info.durationSec).toBe(13 * 3600);
    expect(addRun).toHaveBeenCalledTimes(1);
  });

  it('lets timers run once a time slice is over', async () => {
    let clockMs = 0;
    vi.spyOn(performance, 'now').mockImplementation(() => (clockMs += 0.5));
    const onTimer = vi.fn();
    setTimeout(onTimer, 0);
    await inspectMedia(createLongVideoSource());
    expect(onTimer).toHaveBeenCalled();
  });
});
