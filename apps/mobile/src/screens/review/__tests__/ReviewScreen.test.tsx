import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createMemorySystem,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runQueue,
} from '../../../../../../test/app';
import { useReviewSelectionStore } from '../../../stores/review-selection-store';

// Every in-memory library starts with the same asset ids.
beforeEach(() => useReviewSelectionStore.setState({ choices: new Map() }));

async function openReview(assets) {
  const system = createMemorySystem();
  const assetIds = assets.map((asset) => system.library.addAsset(asset));
  const engine = await renderApp(system);
  await runQueue(assetIds);
  await openTab('Review');
  return { system, engine, assetIds };
}

async function compressAgain({ queues, settings }, assetId) {
  await act(async () => {
    const { queueId } = await queues.createQueue({
      assetIds: [assetId],
      preset: settings.getDefaultPreset(),
      compressAgain: true,
    });
    await queues.startQueue(queueId, { autoSave: true });
    await queues.waitUntilIdle();
  });
}

function changeInBackground({ device }, applyChange) {
  return act(async () => {
    device.setForeground(false);
    applyChange();
    device.setForeground(true);
  });
}

async function openReviewAfterDeletion() {
  const setup = await openReview([{ fileName: 'Beach.mov' }]);
  await pressButton('Delete originals (1)');
  await pressButton('Delete 1 original');
  await screen.findByText('1 original moved to Recently Deleted.');
  return { ...setup, copyId: setup.system.library.listSavedCopies()[0].id };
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

  it('keeps an original with two copies when either of its rows is unticked', async () => {
    const { engine, assetIds } = await openReview([{ fileName: 'Beach.mov' }]);
    await compressAgain(engine, assetIds[0]);

    fireEvent.press(screen.getAllByLabelText('Delete the original of Beach')[0]);

    expect(screen.getByRole('button', { name: 'Delete originals (0)' })).toBeDisabled();
  });

  it('reports the deletion of an original with two copies as one', async () => {
    const { engine, assetIds } = await openReview([{}]);
    await compressAgain(engine, assetIds[0]);

    await pressButton('Delete originals (1)');
    await pressButton('Delete 1 original');

    expect(await screen.findByText(/moved to Recently Deleted/)).toHaveTextContent(/^1 original/);
  });

  it('says why a copy that another deletion needs was kept', async () => {
    const { system, engine } = await openReview([{}]);
    await compressAgain(engine, system.library.listSavedCopies()[0].id);

    await pressButton('Delete originals (2)');
    await pressButton('Delete 2 originals');

    expect(await screen.findByText(/^1 original was kept/)).toHaveTextContent(/copy of another/);
  });

  it('lists a restored original unticked when the user returns', async () => {
    const { system, assetIds } = await openReviewAfterDeletion();

    await changeInBackground(system, () => system.library.restoreAsset(assetIds[0]));

    expect(await screen.findByLabelText('Delete the original of Beach')).not.toBeChecked();
  });

  it('offers to try again when the first check fails', async () => {
    const system = createMemorySystem();
    await renderApp(system);
    await runQueue([system.library.addAsset()]);
    const stopFailing = system.intercept('library.lookUpAssets', () => Promise.reject(new Error()));
    await openTab('Review');
    await screen.findByText('Your copies could not be checked');

    stopFailing();
    await pressButton('Try again');

    expect(await screen.findByText('Copy verified')).toBeOnTheScreen();
  });
});

describe('a restore alert', () => {
  const ALERT_TITLE = 'A copy has gone missing. Restore its original.';

  it('shows on another tab when the user returns', async () => {
    const { system, copyId } = await openReviewAfterDeletion();
    await openTab('Library');

    await changeInBackground(system, () => system.library.trashAsset(copyId));

    expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
  });

  it('shows at launch', async () => {
    const { system, engine, copyId } = await openReviewAfterDeletion();
    screen.unmount();
    await engine.dispose();
    system.library.trashAsset(copyId);

    await renderApp({ ...system, services: system.launch().services });

    expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
  });

  it('is dismissed only after a confirmation', async () => {
    const { system, engine, copyId } = await openReviewAfterDeletion();
    await changeInBackground(system, () => system.library.trashAsset(copyId));

    await pressButton('Dismiss');
    expect(engine.ledger.getRestoreAlerts()).toHaveLength(1);
    await pressButton('Dismiss warning');

    await waitFor(() => expect(engine.ledger.getRestoreAlerts()).toEqual([]));
  });
});
