import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createMemorySystem,
  openTab,
  pressButton,
  renderApp,
  runQueue,
} from '../../../../../../test/app';

async function openAboutAfterOneCopy() {
  const system = createMemorySystem();
  const engine = await renderApp(system);
  await runQueue([system.library.addAsset()]);
  await openTab('Settings');
  return engine;
}

describe('AboutScreen', () => {
  it('empties the log when diagnostics are switched off', async () => {
    await openAboutAfterOneCopy();

    await act(async () => fireEvent(screen.getByRole('switch'), 'valueChange', false));
    await pressButton('Diagnostics log');

    expect(await screen.findByText('The log is empty')).toBeOnTheScreen();
  });

  it('keeps a saved pair in Review when finished queues are cleared', async () => {
    const engine = await openAboutAfterOneCopy();

    await pressButton(/^Clear finished queues/);
    await openTab('Review');

    expect(await screen.findByText('Copy verified')).toBeOnTheScreen();
    expect(engine.queues.getQueues()).toEqual([]);
  });

  it('says in Help where deleted originals go', async () => {
    await renderApp(createMemorySystem());
    await openTab('Settings');

    await pressButton('Help');

    expect(screen.getByText(/^To Recently Deleted .* 30 days. With cloud/)).toBeOnTheScreen();
  });
});
