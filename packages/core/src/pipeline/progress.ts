export type ProgressListener = (progress: number) => void;

/** Maps a step's own 0 to 1 onto its part of a longer run. */
export function scaleProgress(
  listener: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (progress) => listener(start + (end - start) * Math.min(1, Math.max(0, progress)));
}

export function dropDecreasingProgress(listener: ProgressListener): ProgressListener {
  let highestProgress = 0;
  return (progress) => {
    if (progress > highestProgress) {
      highestProgress = progress;
      listener(progress);
    }
  };
}
