import type { PlayableClip } from '@pare/contracts';
import type { VideoRef } from 'react-native-video';

/** Both platforms seek in whole milliseconds. */
const SEEK_RESOLUTION_SEC = 0.001;
/** Android reports a paused seek only if it had to buffer. */
const SEEK_TIMEOUT_MS = 3000;

type VideoControls = Pick<VideoRef, 'seek' | 'getCurrentPosition'>;

/** Turns one video view's events into promises, and its positions into times of the file. */
export class ClipPlayer {
  readonly uri: string;
  private readonly offsetSec: number;
  private video: VideoControls | null = null;
  private resolveLoad?: () => void;
  private resolveSeek?: () => void;
  private readonly loadPromise: Promise<void>;

  constructor(clip: PlayableClip, rangeStartSec: number) {
    this.uri = clip.uri;
    this.offsetSec = clip.startSec - rangeStartSec;
    this.loadPromise = new Promise((resolve) => {
      this.resolveLoad = resolve;
    });
  }

  attachVideo(video: VideoControls | null): void {
    this.video = video;
  }

  handleLoad(): void {
    this.resolveLoad?.();
  }

  handleSeek(): void {
    this.resolveSeek?.();
  }

  async getTime(): Promise<number> {
    await this.loadPromise;
    const positionSec = (await this.video?.getCurrentPosition()) ?? 0;
    return positionSec - this.offsetSec;
  }

  /** Resolves when the player has arrived. Calls must not overlap. */
  async seekTo(timeSec: number): Promise<void> {
    // iOS sends no event for a seek to the current position.
    if (Math.abs((await this.getTime()) - timeSec) < SEEK_RESOLUTION_SEC) {
      return;
    }
    this.video?.seek(Math.max(0, timeSec + this.offsetSec), 0);
    // An event that `seek` emits synchronously precedes the new frame, so waiting starts after it.
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, SEEK_TIMEOUT_MS);
      this.resolveSeek = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
