import { type ByteSource, LIMITS } from '@pare/contracts';
import { addFragmentRuns } from './fragments';
import type { Movie, Track } from './movie';
import { addTableRuns } from './sample-runs';
import { type DataRange, getDataRange, sumDurationTicks, sumSampleBytes } from './sample-table';
import { type PresentedSamples, TrackTimeline } from './track-timeline';

export interface MeasuredTrack extends Track {
  /** Index among the movie's tracks with the same handler. */
  index: number;
  presented: PresentedSamples;
  dataRange: DataRange;
}

function exceedsDurationLimit({ edits, timescale }: Track, totalTicks: number): boolean {
  const presentedTicks = edits.reduce(
    (sum, { startTicks, endTicks, rate }) =>
      sum + Math.max(0, Math.min(endTicks, totalTicks) - Math.max(startTicks, 0)) / rate,
    0,
  );
  return presentedTicks / timescale > LIMITS.maxVideoDurationSec;
}

async function addTrackSamples(track: Track, timeline: TrackTimeline): Promise<void> {
  const { samples } = track;
  const totalTicks = sumDurationTicks(samples);
  timeline.dataRange = getDataRange(samples);
  if (samples.sampleCount > 0 && exceedsDurationLimit(track, totalTicks)) {
    // Such a video is refused, so its samples count as one even run instead of being walked.
    timeline.addRun(samples.sampleCount, totalTicks / samples.sampleCount, 0, (index, count) =>
      sumSampleBytes(samples, index, count),
    );
  } else {
    await addTableRuns(samples, timeline);
  }
}

/** Returns the tracks that present at least one sample. */
export async function measureTracks(source: ByteSource, movie: Movie): Promise<MeasuredTrack[]> {
  const entries = movie.tracks.map((track) => ({
    track,
    timeline: new TrackTimeline(track.edits, track.timescale),
  }));
  for (const { track, timeline } of entries) await addTrackSamples(track, timeline);
  if (movie.isFragmented) {
    const timelinesByTrackId = new Map(entries.map(({ track, timeline }) => [track.id, timeline]));
    await addFragmentRuns(source, movie, timelinesByTrackId);
  }
  return entries.flatMap(({ track, timeline }) => {
    const { dataRange } = timeline;
    const presented = timeline.getPresentedSamples();
    const index = movie.tracks.filter(({ handler }) => handler === track.handler).indexOf(track);
    return presented && dataRange ? { ...track, index, presented, dataRange } : [];
  });
}
