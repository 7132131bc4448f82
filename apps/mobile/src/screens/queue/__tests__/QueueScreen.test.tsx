import { screen, waitFor } from '@testing-library/react-native';
import {
  createMemorySystem,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runQueue,
  startQueue,
} from '../../../../../../test/app';

describe('QueueScreen', () => {
  it('shows the reason for a skip', async () => {
    const system = createMemorySystem();
    await renderApp(system);

    await runQueue([system.library.addAsset({ kind: 'photo', isRaw: true })]);
    await openTab('Queue');

    expect(await screen.findByText('RAW not supported')).toBeOnTheScreen();
  });

  it('cancels a running job from its actions', async () => {
    const system = createMemorySystem();
    system.encoder.hold();
    await renderApp(system);
    await startQueue([system.library.addAsset({ fileName: 'Beach.mov' })]);
    await openTab('Queue');

    await pressButton('Actions for Beach');
    await pressButton('Cancel job');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('replaces an unsaved copy with a new job on the original for other settings', async () => {
    const system = createMemorySystem();
    const assetId = system.library.addAsset({ fileName: 'Beach.mov' });
    const { queues } = await renderApp(system);
    await runQueue([assetId], { autoSave: false });
    await openTab('Queue');

    await pressButton('Actions for Beach');
    await pressButton('Try other settings');
    await pressControl('radio', 'Small');
    await pressButton('Add to queue');

    await screen.findByText('1 item to compress');
    expect(queues.getQueues().flatMap(({ id }) => queues.getQueueJobs(id))).toMatchObject([
      { sourceAssetId: assetId, state: 'queued' },
      { sourceAssetId: assetId, state: 'discarded' },
    ]);
  });

  it('offers Retry failed for a save that failed', async () => {
    const system = createMemorySystem();
    system.interceptOnce('library.saveAsset', () => Promise.reject(new Error()));
    await renderApp(system);
    await runQueue([system.library.addAsset()]);
    await openTab('Queue');

    await pressButton('Retry failed');

    await waitFor(() => expect(system.library.listSavedCopies()).toHaveLength(1));
  });

  it('discards the output of a save whose result the library cannot tell', async () => {
    const system = createMemorySystem();
    system.intercept('library.saveAsset', () => Promise.reject(new Error()));
    system.intercept('library.findAssetsByToken', () => Promise.reject(new Error()));
    await renderApp(system);
    await runQueue([system.library.addAsset({ fileName: 'Beach.mov' })]);
    await openTab('Queue');
    await screen.findByText('Pare cannot tell yet whether the copy was saved');

    await pressButton('Actions for Beach');
    await pressButton('Discard');

    await waitFor(() => expect(system.disk.listWorkPaths()).toEqual([]));
  });

  it('cancels a failed job', async () => {
    const system = createMemorySystem({ isOnline: false });
    await renderApp(system);
    await runQueue([system.library.addAsset({ fileName: 'Beach.mov', isCloudOnly: true })]);
    await openTab('Queue');

    await pressButton('Actions for Beach');
    await pressButton('Cancel job');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('opens a queue with an unsaved copy before a newer one that is done', async () => {
    const system = createMemorySystem();
    await renderApp(system);
    await runQueue([system.library.addAsset()], { autoSave: false });
    await runQueue([system.library.addAsset()]);

    await openTab('Queue');

    expect(await screen.findByRole('button', { name: 'Save all (1)' })).toBeOnTheScreen();
  });
});
