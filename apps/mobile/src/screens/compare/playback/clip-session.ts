import { throwIfCancelled } from '@pare/contracts';
import { getRuntime } from '../../../stores/engine-store';
import { openClip, renderStill } from '../media/resources';
import { attributeFailure, loadPair, mapSides, type Pair } from '../sides';
import { ClipPlayer } from './clip-player';
import { PlayerSync, type SyncOptions } from './player-sync';

/** A probe needs only the frame's time. */
const PROBE_SIZE = { width: 16, height: 16 };
export const THUMBNAIL_COUNT = 8;
const THUMBNAIL_MAX_SIZE = { width: 240, height: 240 };

/** The two players of one clip. */
export interface ClipSession {
  players: Pair<ClipPlayer>;
  sync: PlayerSync;
}

export async function openClipSession(
  uris: Pair<string>,
  options: Omit<SyncOptions, 'players' | 'probeCopyFrame'>,
): Promise<ClipSession> {
  const { range, signal } = options;
  const clips = await loadPair((side) => openClip(uris[side], range, signal));
  const players = mapSides((side) => new ClipPlayer(clips[side], range.startSec));

  async function probeCopyFrame(timeSec: number): Promise<number> {
    const [frame] = await getRuntime().services.decoder.sampleFrames({
      uri: uris.copy,
      timesSec: [timeSec],
      scaledSize: PROBE_SIZE,
      regions: null,
      pixelFormat: 'luma',
    });
    return frame.timeSec;
  }

  return { players, sync: new PlayerSync({ ...options, players, probeCopyFrame }) };
}

/** One at a time, since the players already hold two of the phone's few hardware decoders. */
export async function renderThumbnails(
  originalUri: string,
  durationSec: number,
  signal: AbortSignal,
  onThumbnail: (uri: string) => void,
): Promise<void> {
  for (let index = 0; index < THUMBNAIL_COUNT; index++) {
    const timeSec = ((index + 0.5) / THUMBNAIL_COUNT) * durationSec;
    const request = { uri: originalUri, timeSec, region: null, maxSize: THUMBNAIL_MAX_SIZE };
    const still = await attributeFailure('original', renderStill(request, signal));
    throwIfCancelled(signal);
    onThumbnail(still.uri);
  }
}
