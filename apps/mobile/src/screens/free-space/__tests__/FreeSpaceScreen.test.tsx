import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemorySystem, pressButton, renderApp } from '../../../../../../test/app';

const CLIP = { bytes: 10_000_000, durationSec: 4 };

async function openFreeSpace(assets, systemOptions?) {
  const system = createMemorySystem(systemOptions);
  assets.forEach((asset) => system.library.addAsset(asset));
  const engine = await renderApp(system);
  await pressButton(/could be freed/);
  return { system, engine };
}

async function compressAndDelete({ queues, ledger }) {
  await pressButton('Start compressing');
  await screen.findByText('Round 1');
  await act(async () => {
    await queues.waitUntilIdle();
    const [{ entry }] = ledger.getReview().items;
    await ledger.deleteOriginals([{ jobId: entry.jobId, acceptedLosses: [] }]);
  });
}

describe('FreeSpaceScreen', () => {
  it('lists a favourite only once favourites are included', async () => {
    await openFreeSpace([CLIP, { ...CLIP, fileName: 'Wedding.mov', isFavorite: true }]);
    await screen.findByText('IMG_0001');
    expect(screen.queryByText('Wedding')).toBeNull();

    await act(async () =>
      fireEvent(screen.getByLabelText('Include favourites'), 'valueChange', true),
    );

    expect(await screen.findByText('Wedding')).toBeOnTheScreen();
  });

  it('names what the copies will lack before anything starts', async () => {
    await openFreeSpace([{ kind: 'live' }]);

    expect(await screen.findByText('Some copies will lack: Motion and sound')).toBeOnTheScreen();
  });

  it('cannot start on a phone with no room for a copy', async () => {
    await openFreeSpace([CLIP], { freeBytes: 100_000_000 });

    expect(await screen.findByText('There is no room for a copy')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start compressing' })).toBeDisabled();
  });

  it('keeps waiting while the space has not returned', async () => {
    const { engine } = await openFreeSpace([CLIP]);
    await compressAndDelete(engine);

    await pressButton('I have emptied it');

    expect(await screen.findByText(/has not come back yet/)).toBeOnTheScreen();
  });

  it('reaches the goal on returning from an emptied recently-deleted area', async () => {
    const { system, engine } = await openFreeSpace([CLIP]);
    await pressButton('Less');
    await pressButton('Less');
    await compressAndDelete(engine);

    await act(async () => {
      system.device.setForeground(false);
      system.library.emptyTrash();
      system.device.setForeground(true);
    });

    expect(await screen.findByRole('heading', { name: 'You reached your goal' })).toBeOnTheScreen();
  });
});
