import type { TimeRange } from '@pare/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsForeground } from '../../../hooks/use-is-foreground';
import { getEngine } from '../../../stores/engine-store';
import { runAction } from '../../../stores/toast-store';
import type { ComparedItem } from '../compared-item';
import { useResource } from '../media/use-resource';
import type { Pair, Side } from '../sides';
import { getCenteredStartSec, getClipRange } from './clip-range';
import { type ClipSession, openClipSession, renderThumbnails } from './clip-session';
import { INITIAL_SYNC_STATE, type SyncState } from './player-sync';

export interface Playback extends SyncState {
  videoDurationSec: number;
  range: TimeRange;
  session: ClipSession | null;
  thumbnailUris: readonly string[];
  /** The user's choice. `isRunning` is also `false` during a seek and in the background. */
  isPlaying: boolean;
  hasSound: boolean;
  audibleSide: Side | null;
  setIsPlaying: (isPlaying: boolean) => void;
  setAudibleSide: (side: Side | null) => void;
  selectClip: (startSec: number) => void;
}

interface PlaybackOptions {
  item: ComparedItem;
  uris: Pair<string> | null;
  isSuspended: boolean;
  onError: (error: unknown) => void;
}

/** A saved pair whose job was cleared has no remembered clip, and opens on its weakest moment. */
function getInitialStartSec({ jobId, report }: ComparedItem): number {
  const job = getEngine().queues.getJob(jobId);
  return job?.compareClipStartSec ?? getCenteredStartSec(report.quality?.weakestTimeSec ?? 0);
}

/** `null` for a photo. */
export function usePlayback({
  item,
  uris,
  isSuspended,
  onError,
}: PlaybackOptions): Playback | null {
  const { durationSec, framesPerSec: copyFramesPerSec } = item.report.output;
  const videoDurationSec = durationSec ?? 0;
  const isMotionReduced = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(!isMotionReduced);
  const [audibleSide, setAudibleSide] = useState<Side | null>('copy');
  const [startSec, setStartSec] = useState(() => getInitialStartSec(item));
  const [syncState, setSyncState] = useState(INITIAL_SYNC_STATE);
  const [thumbnailUris, setThumbnailUris] = useState<string[]>([]);
  const range = useMemo(
    () => getClipRange(startSec, videoDurationSec),
    [startSec, videoDurationSec],
  );

  const loadSession = useCallback(
    async (signal: AbortSignal) => {
      setSyncState(INITIAL_SYNC_STATE);
      return uris === null || copyFramesPerSec === null
        ? null
        : openClipSession(uris, {
            range,
            copyFramesPerSec,
            signal,
            onChange: setSyncState,
            onError,
          });
    },
    [copyFramesPerSec, onError, range, uris],
  );
  const session = useResource(loadSession, onError);

  const loadThumbnails = useCallback(
    async (signal: AbortSignal) => {
      setThumbnailUris([]);
      if (uris !== null && durationSec !== null) {
        await renderThumbnails(uris.original, durationSec, signal, (uri) =>
          setThumbnailUris((current) => [...current, uri]),
        );
      }
    },
    [durationSec, uris],
  );
  useResource(loadThumbnails, onError);

  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isActive = isFocused && isForeground && !isSuspended;
  useEffect(() => {
    if (!isActive) {
      session?.sync.suspend();
    } else if (isPlaying) {
      session?.sync.play();
    } else {
      session?.sync.pause();
    }
  }, [isActive, isPlaying, session]);

  function selectClip(requestedStartSec: number): void {
    const nextStartSec = getClipRange(requestedStartSec, videoDurationSec).startSec;
    setStartSec(nextStartSec);
    runAction(getEngine().queues.setCompareClipStart(item.jobId, nextStartSec));
  }

  if (durationSec === null) {
    return null;
  }
  return {
    ...(session ? syncState : INITIAL_SYNC_STATE),
    videoDurationSec,
    range,
    session,
    thumbnailUris,
    isPlaying,
    hasSound: item.report.source.hasSound,
    audibleSide,
    setIsPlaying,
    setAudibleSide,
    selectClip,
  };
}
