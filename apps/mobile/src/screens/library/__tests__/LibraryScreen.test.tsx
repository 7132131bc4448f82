import { LIMITS } from '@pare/contracts';
import { act, screen } from '@testing-library/react-native';
import {
  createMemorySystem,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../../../test/app';
import { clearSelection } from '../../../stores/selection-store';
import * as itemStateHook from '../use-item-state';

async function renderLibrary(system) {
  const engine = await renderApp(system);
  await act(() => engine.libraryIndex.load());
  return engine;
}

async function renderAssets(assets) {
  const system = createMemorySystem();
  const assetIds = system.library.addAssets(assets.length, (index) => assets[index]);
  return { system, assetIds, engine: await renderLibrary(system) };
}

beforeEach(clearSelection);

describe('LibraryScreen', () => {
  it('says so when the library is empty', async () => {
    await renderAssets([]);

    expect(await screen.findByText('No photos or videos')).toBeOnTheScreen();
  });

  it('lets a skipped item be selected', async () => {
    await renderAssets([{ kind: 'photo', isRaw: true }]);

    await pressControl('checkbox', /Skipped: RAW not supported/);

    expect(screen.getByRole('button', { name: 'Compress (1) · 4 MB' })).toBeOnTheScreen();
  });

  it('selects one day, with a running total', async () => {
    await renderAssets([{ capturedAtMs: Date.now() }, { capturedAtMs: Date.now() }, {}]);

    await pressButton('Select day: Today');

    expect(screen.getByRole('button', { name: 'Compress (2) · 200 MB' })).toBeOnTheScreen();
  });

  it('renders no other cell when one is ticked', async () => {
    const { engine, assetIds } = await renderAssets([{ fileName: 'Beach.mov' }, {}, {}, {}]);
    await act(() => engine.libraryIndex.inspectItems(assetIds, new AbortController().signal));
    const cellRenders = jest.spyOn(itemStateHook, 'useItemState');

    await pressControl('checkbox', /^Beach/);

    expect(cellRenders.mock.calls).toEqual([[assetIds[0]]]);
    cellRenders.mockRestore();
  });

  it('refuses to select more items than a queue holds', async () => {
    await renderAssets(new Array(LIMITS.maxJobsPerQueue + 1).fill({ kind: 'photo' }));
    await screen.findByText(/^10,001 items/);

    await pressButton('Select all');

    expect(screen.getByText(/up to 10,000 items at a time/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Compress \(/ })).toBeNull();
  });

  it('drops an item from the selection when it leaves the library', async () => {
    const { system, engine, assetIds } = await renderAssets([{}, {}]);
    await pressButton('Select all');

    system.library.trashAsset(assetIds[0]);
    await act(() => engine.libraryIndex.load());
    await pressButton('Compress (1) · 100 MB');

    expect(await screen.findByText('Compress 1 item')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nothing', async () => {
    await renderAssets([{}]);
    await pressControl('switch', 'Cloud only');

    await pressButton('Clear filters');

    expect(await screen.findByRole('checkbox')).toBeOnTheScreen();
  });

  it('opens the system picker from "Manage selection" under limited access', async () => {
    const system = createMemorySystem({ access: 'limited' });
    const manageSelection = jest.fn();
    system.intercept('library.manageLimitedSelection', manageSelection);
    await renderLibrary(system);

    await pressButton('Manage selection');

    expect(manageSelection).toHaveBeenCalledTimes(1);
  });

  it('shows the library after "Try again" follows a failure', async () => {
    const system = createMemorySystem();
    system.library.addAsset();
    const stopFailing = system.intercept('library.listAssets', () =>
      Promise.reject(new Error('Injected failure')),
    );
    await renderLibrary(system);
    stopFailing();

    await pressButton('Try again');

    expect(await screen.findByRole('checkbox')).toBeOnTheScreen();
  });
});
