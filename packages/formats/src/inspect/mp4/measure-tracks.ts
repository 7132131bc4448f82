import type { ByteSource } from '@pare/contracts';
import { addFragmentRuns } from './fragments';
import type { Movie, Track } from './movie';
import { addTableRuns } from './sample-runs';
import type { DataRange } from './sample-table';
import { type PresentedSamples, TrackTimeline } from './track-timeline';

export interface MeasuredTrack extends Track {
  /** Index among the movie's tracks with the same handler. */
  index: number;
  presented: PresentedSamples;
  dataRange: DataRange;
}

/** Returns the tracks that present at least one sample. */
export async function measureTracks(source: ByteSource, movie: Movie): Promise<MeasuredTrack[]> {
  const entries = movie.tracks.map((track) => ({
    track,
    timeline: new TrackTimeline(track.edits, track.timescale),
  }));
  for (const { track, timeline } of entries) await addTableRuns(track.samples, timeline);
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
