import type { TimeRange } from '@pare/contracts';
import { clamp } from '../../../utils/clamp';
import { loadPair, type Pair } from '../sides';
import type { ClipPlayer } from './clip-player';
import { getEndSec } from './clip-range';
import { findNextFrame, findPreviousFrame, type FrameProbe } from './frame-search';

/** Times aim this far into a frame: past any rounding of timestamps, yet inside it at 240 fps. */
const FRAME_INSET_SEC = 0.003;
/** A smaller drift is corrected through the playback rate, a larger one by a seek. */
const MAX_DRIFT_SEC = 0.2;
const RATE_STEP = 0.05;
/** Gentle enough not to oscillate on Android, where a new rate waits for the buffered audio. */
const DRIFT_PER_RATE_STEP_SEC = 0.03;
/** A phone that cannot keep two players together must still get through the clip. */
const MIN_ALIGNMENT_INTERVAL_SEC = 1;

export interface SyncState {
  /** Both players have loaded and reached the clip. */
  isReady: boolean;
  /** Drives the `paused` prop of both players, so that they start in one commit. */
  isRunning: boolean;
  /** While paused, a time at which both files show the same frame. */
  pausedTimeSec: number | null;
  /** Changes only while running, because on iOS a change of rate can start a paused player. */
  originalRate: number;
}

export const INITIAL_SYNC_STATE: SyncState = {
  isReady: false,
  isRunning: false,
  pausedTimeSec: null,
  originalRate: 1,
};

export interface SyncOptions {
  players: Pair<Pick<ClipPlayer, 'getTime' | 'seekTo'>>;
  range: TimeRange;
  copyFramesPerSec: number;
  /** Every frame of the copy is in the original too, at the same time, but not the reverse. */
  probeCopyFrame: FrameProbe;
  /** Once it aborts, no operation starts and no callback is called. */
  signal: AbortSignal;
  onChange: (state: SyncState) => void;
  onError: (error: unknown) => void;
}

/** Keeps together two players that have no shared clock. Its operations run one at a time. */
export class PlayerSync {
  private readonly options: SyncOptions;
  private readonly firstSec: number;
  private readonly lastSec: number;
  private state = INITIAL_SYNC_STATE;
  private intent: 'play' | 'pause' | 'suspend' = 'suspend';
  private lastOperation = Promise.resolve();
  private alignedAtSec = 0;
  private frameSec = 0;

  constructor(options: SyncOptions) {
    this.options = options;
    this.firstSec = options.range.startSec + FRAME_INSET_SEC;
    this.lastSec = getEndSec(options.range) - FRAME_INSET_SEC;
  }

  play(): void {
    this.intent = 'play';
    this.enqueueOperation(async () => this.startPlayers(await this.getCopyTime()));
  }

  /** Stops both players, then brings them to one frame. */
  pause(): void {
    this.intent = 'pause';
    this.setState({ isRunning: false });
    this.showFrame(async () => this.options.probeCopyFrame(await this.getCopyTime()));
  }

  /** Stops both players without decoding, which iOS does not allow in the background. */
  suspend(): void {
    this.intent = 'suspend';
    this.setState({ isRunning: false });
  }

  /** Moves by one frame of the copy, within the clip. Does nothing unless paused. */
  stepFrame(direction: 1 | -1): void {
    const { probeCopyFrame, copyFramesPerSec } = this.options;
    this.showFrame(async () => {
      const { frameSec } = this;
      if (direction === 1) {
        return findNextFrame(probeCopyFrame, frameSec, 1 / copyFramesPerSec, this.lastSec);
      }
      return frameSec > this.firstSec ? findPreviousFrame(probeCopyFrame, frameSec) : frameSec;
    });
  }

  /** Loops at the end of the clip, and aligns players that have drifted apart. */
  handleProgress(): void {
    if (!this.state.isRunning) {
      return;
    }
    this.enqueueOperation(async () => {
      const { original, copy } = await loadPair((side) => this.options.players[side].getTime());
      if (!this.state.isRunning) {
        return;
      }
      const leadingSec = Math.max(original, copy);
      const canAlign = leadingSec - this.alignedAtSec >= MIN_ALIGNMENT_INTERVAL_SEC;
      if (leadingSec >= this.lastSec) {
        await this.startPlayers(this.firstSec);
      } else if (canAlign && Math.abs(original - copy) > MAX_DRIFT_SEC) {
        await this.startPlayers(leadingSec);
      } else {
        this.adjustRate(copy - original);
      }
    });
  }

  /** One of the players has reached the end of its file. */
  handleEnd(): void {
    if (this.state.isRunning) {
      this.setState({ isRunning: false });
      this.enqueueOperation(() => this.startPlayers(this.firstSec));
    }
  }

  private adjustRate(originalLagSec: number): void {
    const lagSec = clamp(originalLagSec, -MAX_DRIFT_SEC, MAX_DRIFT_SEC);
    const originalRate = 1 + Math.round(lagSec / DRIFT_PER_RATE_STEP_SEC) * RATE_STEP;
    if (originalRate !== this.state.originalRate) {
      this.setState({ originalRate });
    }
  }

  private async getCopyTime(): Promise<number> {
    return clamp(await this.options.players.copy.getTime(), this.firstSec, this.lastSec);
  }

  private async seekPlayers(timeSec: number): Promise<void> {
    await loadPair((side) => this.options.players[side].seekTo(timeSec));
    this.alignedAtSec = timeSec;
  }

  private async startPlayers(timeSec: number): Promise<void> {
    this.setState({ isRunning: false, pausedTimeSec: null });
    await this.seekPlayers(timeSec);
    this.setState({ isReady: true, isRunning: this.intent === 'play' });
  }

  private showFrame(findFrame: () => Promise<number>): void {
    this.enqueueOperation(async () => {
      if (this.intent !== 'pause') {
        return;
      }
      this.frameSec = await findFrame();
      const pausedTimeSec = this.frameSec + FRAME_INSET_SEC;
      await this.seekPlayers(pausedTimeSec);
      this.setState({ isReady: true, pausedTimeSec });
    });
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    const { signal, onError } = this.options;
    this.lastOperation = this.lastOperation
      .then(() => (signal.aborted ? undefined : operation()))
      .catch((error: unknown) => {
        if (!signal.aborted) onError(error);
      });
  }

  private setState(change: Partial<SyncState>): void {
    if (!this.options.signal.aborted) {
      this.state = { ...this.state, ...change };
      this.options.onChange(this.state);
    }
  }
}
