import { act, screen } from '@testing-library/react-native';
import {
  createMemorySystem,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runQueue,
} from '../../../../../../test/app';

async function openReview(assets) {
  const system = createMemorySystem();
  const assetIds = assets.map((asset) => system.library.addAsset(asset));
  const engine = await renderApp(system);
  await runQueue(assetIds);
  await openTab('Review');
  return { system, engine, assetIds };
}

describe('ReviewScreen', () => {
  it('leaves an original that holds more than its copy unticked', async () => {
    await openReview([{}, { kind: 'live', fileName: 'Wave.heic' }]);

    expect(await screen.findByLabelText('Delete the original of Wave')).not.toBeChecked();
    expect(screen.getByText('Delete originals (1)')).toBeOnTheScreen();
  });

  it('accepts a loss for a whole group with one tick', async () => {
    await openReview([{ kind: 'live' }, { kind: 'live' }, { kind: 'photo', hasDepth: true }]);

    await pressControl('checkbox', 'Select these 2 and give up: Motion and sound');

    expect(screen.getByText('Delete originals (2)')).toBeOnTheScreen();
  });

  it('keeps an original unticked across a tab change', async () => {
    await openReview([{ fileName: 'Beach.mov' }]);

    await pressControl('checkbox', 'Delete the original of Beach');
    await openTab('Queue');
    await openTab('Review');

    expect(await screen.findByLabelText('Delete the original of Beach')).not.toBeChecked();
  });

  it('offers no tick for an original that was edited after its copy was saved', async () => {
    const { system, engine, assetIds } = await openReview([{}]);

    system.library.editAsset(assetIds[0]);
    await act(() => engine.ledger.refreshReview());

    expect(await screen.findByText('Original was edited')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete originals (0)' })).toBeDisabled();
  });

  it('deletes only what the confirm sheet showed when it opened', async () => {
    const { system, assetIds } = await openReview([{}]);
    await pressButton('Delete originals (1)');

    await runQueue([system.library.addAsset()]);
    await pressButton('Delete 1 original');

    await screen.findByText('1 original moved to Recently Deleted.');
    expect(system.library.listTrash().map(({ id }) => id)).toEqual(assetIds);
  });
});
