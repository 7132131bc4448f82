import { getClipRange, getClipWindow, listScoreSegments } from '../playback/clip-range';

describe('getClipRange', () => {
  it.each([
    [18, 64, { startSec: 18, durationSec: 5 }],
    [-2, 64, { startSec: 0, durationSec: 5 }],
    [63, 64, { startSec: 59, durationSec: 5 }],
    [1, 2, { startSec: 0, durationSec: 2 }],
  ])('fits a clip at %d s into a video of %d s', (startSec, videoDurationSec, expectedRange) => {
    expect(getClipRange(startSec, videoDurationSec)).toEqual(expectedRange);
  });
});

describe('getClipWindow', () => {
  it('is proportional to the clip', () => {
    expect(getClipWindow({ startSec: 10, durationSec: 5 }, 30, 300)).toEqual({
      left: 100,
      width: 50,
    });
  });

  it('stays visible and inside the strip at the end of an hour of video', () => {
    expect(getClipWindow({ startSec: 3595, durationSec: 5 }, 3600, 300)).toEqual({
      left: 280,
      width: 20,
    });
  });
});

describe('listScoreSegments', () => {
  it('gives each score the times that are nearest to its sample', () => {
    const samples = [
      { timeSec: 1, score: 90 },
      { timeSec: 3, score: 50 },
      { timeSec: 9, score: 80 },
    ];

    expect(listScoreSegments(samples, 10)).toEqual([
      { score: 90, durationSec: 2 },
      { score: 50, durationSec: 4 },
      { score: 80, durationSec: 4 },
    ]);
  });
});
