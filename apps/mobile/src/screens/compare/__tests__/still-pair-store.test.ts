import { PareError } from '@pare/contracts';
import { mapSides, SIDES } from '../sides';
import { createStillPairStore } from '../stage/still-pair-store';

jest.useFakeTimers();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createHarness(failingUri?) {
  const openUris = new Set();
  const onError = jest.fn();
  const renderStill = jest.fn(async ({ uri }, signal) => {
    if (uri === failingUri) throw new PareError('decode-failed', 'The file is corrupt');
    openUris.add(uri);
    signal.addEventListener('abort', () => openUris.delete(uri));
    return { uri, width: 1, height: 1 };
  });
  const { getState } = createStillPairStore(renderStill, onError);
  const requestPair = (name) =>
    getState().requestPair(mapSides((side) => ({ uri: `${name}-${side}` })));

  async function loadImages(name, sides = SIDES) {
    requestPair(name);
    await flushPromises();
    sides.forEach((side) => getState().markLoaded(`${name}-${side}`));
  }
  return { getState, requestPair, loadImages, renderStill, openUris, onError };
}

describe('createStillPairStore', () => {
  it('keeps the previous pair on screen while only one new image has loaded', async () => {
    const { getState, loadImages } = createHarness();
    await loadImages('first');

    await loadImages('second', ['original']);

    expect(getState().visiblePair.stills.original.uri).toBe('first-original');
  });

  it('releases a pair when the next one replaces it', async () => {
    const { loadImages, openUris } = createHarness();
    await loadImages('first');

    await loadImages('second');

    expect([...openUris]).toEqual(['second-original', 'second-copy']);
  });

  it('renders only the latest of several requests', async () => {
    const { requestPair, renderStill } = createHarness();

    ['first', 'second', 'third'].forEach(requestPair);
    await flushPromises();

    expect(renderStill.mock.calls.map(([{ uri }]) => uri)).toEqual([
      'third-original',
      'third-copy',
    ]);
  });

  it('releases the visible, the pending and the rendering pair when cleared', async () => {
    const { getState, requestPair, loadImages, openUris } = createHarness();
    await loadImages('visible');
    await loadImages('pending', []);
    requestPair('rendering');
    await Promise.resolve();
    expect(openUris.size).toBe(6);

    getState().clearPairs();
    await flushPromises();

    expect(openUris.size).toBe(0);
  });

  it('names the side that failed and releases the other', async () => {
    const { loadImages, openUris, onError } = createHarness('first-copy');

    await loadImages('first');

    expect(onError).toHaveBeenCalledWith(
      expect.objectContaining({ side: 'copy', code: 'decode-failed' }),
    );
    expect(openUris.size).toBe(0);
  });
});
