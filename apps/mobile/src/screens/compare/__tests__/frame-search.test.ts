import { findNextFrame, findPreviousFrame } from '../playback/frame-search';

function createProbe(frameTimes) {
  return async (timeSec) =>
    frameTimes.findLast((frameSec) => frameSec <= timeSec + 0.001) ?? frameTimes[0];
}

describe.each([
  ['a constant rate', [0, 1, 2, 3, 4].map((index) => index / 30)],
  ['30 fps limited to 24', [0, 1, 2, 3, 5, 6, 7, 8, 10].map((index) => index / 30)],
  ['a screen recording with a long still frame', [0, 0.016, 0.033, 3, 3.016, 3.033]],
])('frame search at %s', (_name, frameTimes) => {
  const probeFrame = createProbe(frameTimes);
  const lastSec = frameTimes.at(-1) + 0.03;

  it('steps forward through every frame and stops at the last', async () => {
    const nextTimes = await Promise.all(
      frameTimes.map((frameSec) =>
        findNextFrame(probeFrame, frameSec, lastSec / frameTimes.length, lastSec),
      ),
    );

    expect(nextTimes).toEqual([...frameTimes.slice(1), frameTimes.at(-1)]);
  });

  it('steps back through every frame and stops at the first', async () => {
    const previousTimes = await Promise.all(
      frameTimes.map((frameSec) => findPreviousFrame(probeFrame, frameSec)),
    );

    expect(previousTimes).toEqual([0, ...frameTimes.slice(0, -1)]);
  });
});
