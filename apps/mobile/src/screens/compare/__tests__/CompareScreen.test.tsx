import { PareError } from '@pare/contracts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Video from 'react-native-video';
import {
  createMemorySystem,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runQueue,
} from '../../../../../../test/app';

jest.mock('react-native-video', () => ({ __esModule: true, default: () => null, ViewType: {} }));

const BEACH = { fileName: 'Beach.mov', durationSec: 60 };
const GARDEN = { fileName: 'Garden.jpg', kind: 'photo' };

async function openQueue(assets, { autoSave = false, system = createMemorySystem() } = {}) {
  const assetIds = assets.map((asset) => system.library.addAsset(asset));
  const { queues } = await renderApp(system);
  await runQueue(assetIds, { autoSave });
  await openTab('Queue');
  const listJobStates = () => queues.getQueues()[0].jobIds.map((id) => queues.getJob(id).state);
  return { system, queues, assetIds, listJobStates };
}

async function openCompare(fileStem) {
  await pressButton(new RegExp(`^${fileStem}`));
  const layout = { width: 390, height: 400 };
  const stage = await screen.findByTestId('compare-stage');
  await act(async () => fireEvent(stage, 'layout', { nativeEvent: { layout } }));
}

function listPlayerProps() {
  return screen.UNSAFE_getAllByType(Video).map(({ props }) => props);
}

function failCalls(system, callName, code) {
  system.intercept(callName, () => Promise.reject(new PareError(code, 'Injected failure')));
}

describe('deciding in Compare', () => {
  it('moves on to the next encoded job after a save', async () => {
    const { listJobStates } = await openQueue([BEACH, GARDEN]);
    await openCompare('Beach');

    await pressButton('Save copy');

    expect(await screen.findByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
    expect(listJobStates()).toEqual(['saved', 'encoded']);
  });

  it('ignores the second half of a double tap', async () => {
    const { listJobStates } = await openQueue([BEACH, GARDEN]);
    await openCompare('Beach');

    await pressButton('Discard');
    const nextDiscardButton = screen.getByText('Discard');
    await act(async () => fireEvent.press(nextDiscardButton));

    expect(screen.getByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
    expect(listJobStates()).toEqual(['discarded', 'encoded']);
  });

  it('stays on the job and says why when a save fails', async () => {
    const { system, listJobStates } = await openQueue([BEACH]);
    await openCompare('Beach');
    failCalls(system, 'library.saveAsset', 'not-enough-space');

    await pressButton('Save copy');

    expect(await screen.findByText('The copy could not be saved')).toBeOnTheScreen();
    expect(listJobStates()).toEqual(['encoded']);
  });

  it('saves and goes back although the pictures cannot be decoded', async () => {
    const { system, listJobStates } = await openQueue([GARDEN]);
    failCalls(system, 'decoder.renderStill', 'decode-failed');
    await openCompare('Garden');
    await screen.findByText(/Its file could not be read/);

    await pressButton('Save copy');

    expect(await screen.findByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
    expect(listJobStates()).toEqual(['saved']);
  });

  it('replaces the copy with a new job for other settings', async () => {
    const { queues } = await openQueue([BEACH]);
    const [jobId] = queues.getQueues()[0].jobIds;
    await openCompare('Beach');

    await pressButton('Actions for Beach');
    await pressButton('Try other settings');
    await pressButton('Add to queue');

    expect(await screen.findByText('1 item to compress')).toBeOnTheScreen();
    expect(queues.getJob(jobId).state).toBe('discarded');
  });

  it('offers no decision on a saved pair whose job was cleared', async () => {
    const { queues } = await openQueue([BEACH], { autoSave: true });
    await act(() => queues.clearFinishedQueues());
    await openTab('Review');

    await openCompare('Beach');

    expect(screen.getByText('Saved to your library and verified')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Save copy|Discard)$/)).toBeNull();
  });
});

describe('what Compare shows', () => {
  it('names what the copy of a Live Photo lacks', async () => {
    await openQueue([{ fileName: 'Wave.heic', kind: 'live' }]);

    await openCompare('Wave');

    expect(screen.getByText('Lost: Motion and sound')).toBeOnTheScreen();
  });

  it('warns about a copy that is no smaller', async () => {
    const system = createMemorySystem();
    system.encoder.outputFraction = 1.5;
    await openQueue([{ ...GARDEN, bytes: 4_000_000 }], { system });

    await openCompare('Garden');

    expect(screen.getByText(/^This copy frees no space/)).toBeOnTheScreen();
    expect(screen.getByText('2 MB larger')).toBeOnTheScreen();
  });

  it('names a size target that the copy missed', async () => {
    const system = createMemorySystem();
    system.encoder.outputFraction = 0.8;
    await openQueue([{ ...BEACH, bytes: 100_000_000 }], { system });

    await openCompare('Beach');

    expect(screen.getByText('Missed the target of 40 MB')).toBeOnTheScreen();
  });

  it('opens a cloud-only original once the phone is online again', async () => {
    const { system } = await openQueue([{ ...BEACH, isCloudOnly: true }]);
    act(() => system.device.setOnline(false));
    await openCompare('Beach');
    await screen.findByText(/Connect to the internet/);

    act(() => system.device.setOnline(true));
    await pressButton('Try again');

    await waitFor(() => expect(listPlayerProps()).toHaveLength(2));
  });

  it('shows the pictures again after a decode that the background interrupted', async () => {
    const { system } = await openQueue([BEACH]);
    system.interceptOnce('decoder.renderStill', () => {
      system.device.setForeground(false);
      return Promise.reject(new PareError('interrupted', 'Injected failure'));
    });
    await openCompare('Beach');
    await screen.findByText('The original cannot be shown');

    await act(async () => system.device.setForeground(true));

    await waitFor(() => expect(listPlayerProps()).toHaveLength(2));
  });

  it('plays the sound of the side that is shown alone', async () => {
    await openQueue([BEACH]);
    await openCompare('Beach');

    await pressControl('radio', 'Original');

    expect(listPlayerProps().map(({ muted }) => muted)).toEqual([false, true]);
  });

  it('pauses both players in the background', async () => {
    const { system } = await openQueue([BEACH]);
    await openCompare('Beach');
    await act(async () => listPlayerProps().forEach(({ onLoad }) => onLoad()));
    await act(async () => listPlayerProps().forEach(({ onSeek }) => onSeek()));
    expect(listPlayerProps()).toMatchObject([{ paused: false }, { paused: false }]);

    await act(async () => system.device.setForeground(false));

    expect(listPlayerProps()).toMatchObject([{ paused: true }, { paused: true }]);
  });

  it('opens on the clip that was picked last time', async () => {
    await openQueue([BEACH]);
    await openCompare('Beach');
    const getClipText = () => screen.getByLabelText('Clip to compare').props['aria-valuetext'];
    const initialText = getClipText();
    await act(async () =>
      fireEvent(screen.getByLabelText('Clip to compare'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );
    const pickedText = getClipText();

    await pressButton('Back');
    await openCompare('Beach');

    expect(pickedText).not.toBe(initialText);
    expect(getClipText()).toBe(pickedText);
  });

  it('releases its clips, stills and downloads on leaving', async () => {
    const { system } = await openQueue([{ ...BEACH, isCloudOnly: true }]);
    const workPaths = system.disk.listWorkPaths();
    await openCompare('Beach');
    await waitFor(() => expect(system.openDecoderUris.size).toBeGreaterThan(2));

    await pressButton('Back');

    await waitFor(() => expect(system.openDecoderUris.size).toBe(0));
    expect(system.disk.listWorkPaths()).toEqual(workPaths);
  });

  it('shares the copy, not the original', async () => {
    const { system } = await openQueue([BEACH]);
    const copyUri = await system.services.files.resolveUri(system.disk.listWorkPaths()[0]);
    await openCompare('Beach');

    await pressButton('Actions for Beach');
    await pressButton('Share copy');

    await waitFor(() => expect(system.device.sharedUris).toEqual([copyUri]));
  });

  it('shares an unsaved copy under the name of its original', async () => {
    const { system } = await openQueue([GARDEN]);
    await openCompare('Garden');

    await pressButton('Actions for Garden');
    await pressButton('Share copy');

    await waitFor(() => expect(system.device.sharedFileNames).toEqual(['Garden_pare.heic']));
  });
});
