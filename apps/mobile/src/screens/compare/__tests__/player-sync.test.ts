import { ClipPlayer } from '../playback/clip-player';
import { INITIAL_SYNC_STATE, PlayerSync } from '../playback/player-sync';
import { mapSides, SIDES } from '../sides';

const RANGE = { startSec: 10, durationSec: 5 };

jest.useFakeTimers();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** A 60 fps original and a 30 fps copy, whose seeks finish when the test says so. */
function createHarness(clipStartSec = RANGE.startSec) {
  const positions = { original: 0, copy: 0 };
  const players = mapSides((side) => {
    const player = new ClipPlayer({ uri: side, startSec: clipStartSec }, RANGE.startSec);
    player.attachVideo({
      seek: (positionSec) => (positions[side] = positionSec),
      getCurrentPosition: async () => positions[side],
    });
    player.handleLoad();
    return player;
  });
  let state = INITIAL_SYNC_STATE;
  const controller = new AbortController();
  const probeCopyFrame = jest.fn(async (timeSec) => Math.floor((timeSec + 0.001) * 30) / 30);
  const onError = jest.fn();
  const sync = new PlayerSync({
    players,
    range: RANGE,
    copyFramesPerSec: 30,
    probeCopyFrame,
    signal: controller.signal,
    onChange: (nextState) => (state = nextState),
    onError,
  });

  async function finishSeeks(sides = SIDES) {
    await flushPromises();
    sides.forEach((side) => players[side].handleSeek());
    await flushPromises();
  }
  return {
    sync,
    positions,
    controller,
    probeCopyFrame,
    onError,
    finishSeeks,
    getState: () => state,
  };
}

async function playUntil(positions) {
  const harness = createHarness();
  harness.sync.play();
  await harness.finishSeeks();
  Object.assign(harness.positions, positions);
  return harness;
}

function expectBothAt(positions, expectedSec) {
  expect(positions).toEqual({ original: positions.copy, copy: expect.closeTo(expectedSec) });
}

describe('PlayerSync', () => {
  it('starts neither player until both have reached the clip', async () => {
    const { sync, finishSeeks, getState } = createHarness();

    sync.play();
    await finishSeeks(['original']);
    expect(getState().isRunning).toBe(false);
    await finishSeeks(['copy']);
    expect(getState().isRunning).toBe(true);
  });

  it('starts after a timeout when a player reports no seek', async () => {
    const { sync, getState } = createHarness();

    sync.play();
    await jest.advanceTimersByTimeAsync(3000);

    expect(getState().isRunning).toBe(true);
  });

  it("seeks to the position at which the decoder's clip begins", async () => {
    const { sync, finishSeeks, positions } = createHarness(0.1);

    sync.play();
    await finishSeeks();

    expectBothAt(positions, 0.1);
  });

  it.each(['handleProgress', 'handleEnd'])(
    'loops both players on %s at the end',
    async (handler) => {
      const { sync, finishSeeks, positions, getState } = await playUntil({
        original: 15.02,
        copy: 14.98,
      });

      sync[handler]();
      await finishSeeks();

      expectBothAt(positions, 10);
      expect(getState().isRunning).toBe(true);
    },
  );

  it('aligns a player that has fallen behind', async () => {
    const { sync, finishSeeks, positions } = await playUntil({ original: 12, copy: 11.7 });

    sync.handleProgress();
    await finishSeeks();

    expectBothAt(positions, 12);
  });

  it.each([
    [11.94, 1.1],
    [12.01, 1],
    [12.06, 0.9],
  ])(
    'plays an original at %d s at rate %d when the copy is at 12 s',
    async (original, originalRate) => {
      const { sync, getState } = await playUntil({ original, copy: 12 });

      sync.handleProgress();
      await flushPromises();

      expect(getState()).toMatchObject({ isRunning: true, originalRate });
    },
  );

  it('pauses on a frame that the copy has', async () => {
    const { sync, finishSeeks, positions, getState } = await playUntil({
      original: 12.04,
      copy: 12.025,
    });

    sync.pause();
    await finishSeeks();

    expectBothAt(positions, 12);
    expect(getState()).toMatchObject({ isRunning: false, pausedTimeSec: positions.copy });
  });

  it('stays paused when the user pauses during the seek of a loop', async () => {
    const { sync, finishSeeks, getState } = await playUntil({ original: 15, copy: 15 });

    sync.handleEnd();
    sync.pause();
    await finishSeeks();

    expect(getState().isRunning).toBe(false);
  });

  it.each([
    [12, 1, 12 + 1 / 30],
    [12, -1, 12 - 1 / 30],
    [10, -1, 10],
    [15, 1, 15 - 1 / 30],
  ])('steps within the clip from %d s in direction %d', async (timeSec, direction, expectedSec) => {
    const { sync, finishSeeks, positions } = await playUntil({ original: timeSec, copy: timeSec });
    sync.pause();
    await finishSeeks();

    sync.stepFrame(direction);
    await finishSeeks();

    expectBothAt(positions, expectedSec);
  });

  it('stops without decoding when suspended', async () => {
    const { sync, probeCopyFrame, getState } = await playUntil({ original: 12, copy: 12 });

    sync.suspend();
    await flushPromises();

    expect(getState().isRunning).toBe(false);
    expect(probeCopyFrame).not.toHaveBeenCalled();
  });

  it('reports a frame that cannot be decoded', async () => {
    const { sync, probeCopyFrame, onError } = createHarness();
    const error = new Error('The frame could not be decoded');
    probeCopyFrame.mockRejectedValue(error);

    sync.pause();
    await flushPromises();

    expect(onError).toHaveBeenCalledWith(error);
  });

  it('drops queued operations once its signal aborts', async () => {
    const { sync, controller, probeCopyFrame } = createHarness();

    sync.pause();
    controller.abort();
    await flushPromises();

    expect(probeCopyFrame).not.toHaveBeenCalled();
  });
});
