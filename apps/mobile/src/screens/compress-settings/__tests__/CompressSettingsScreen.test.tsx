import { fireEvent, screen } from '@testing-library/react-native';
import {
  createMemorySystem,
  pressButton,
  pressControl,
  renderApp,
  runQueue,
} from '../../../../../../test/app';
import { clearSelection } from '../../../stores/selection-store';

async function openSettings(assets, systemOptions?) {
  const system = createMemorySystem(systemOptions);
  assets.forEach((asset) => system.library.addAsset(asset));
  clearSelection();
  const engine = await renderApp(system);
  await pressButton('Select all');
  await pressButton(/^Compress \(/);
  return engine;
}

async function typeMegabytes(text) {
  await pressControl('radio', 'MB');
  fireEvent.changeText(screen.getByLabelText('MB per item'), text);
}

describe('CompressSettingsScreen', () => {
  it('estimates the output of the default preset', async () => {
    await openSettings([{}]);

    expect(await screen.findByText('100 MB → about 40 MB')).toBeOnTheScreen();
  });

  it('shows no video section for a selection of photos', async () => {
    await openSettings([{ kind: 'photo' }]);

    await screen.findByText('Format');
    expect(screen.queryByText('Codec')).toBeNull();
  });

  it('queues a target that was typed with a decimal comma', async () => {
    const engine = await openSettings([{}]);

    await typeMegabytes(' 12,5 ');
    await pressButton('Add to queue');

    await screen.findByText('1 item to compress');
    expect(engine.queues.getQueues()[0].presetSnapshot).toMatchObject({
      targetMode: 'mb',
      targetValue: 12.5,
    });
  });

  it('refuses an ambiguous target at the field', async () => {
    await openSettings([{}]);

    await typeMegabytes('1,000');

    expect(screen.getByText(/could mean two numbers/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to queue' })).toBeDisabled();
  });

  it('lifts a skip with one tap, and then names the loss', async () => {
    await openSettings([{ kind: 'photo', hasGainMap: true }], {
      capabilities: { heicKeepsGainMap: false },
    });
    await screen.findByText('1 item will be skipped');

    await pressButton('Save without HDR');

    expect(await screen.findByText('HDR (1 item)')).toBeOnTheScreen();
    expect(screen.queryByText('1 item will be skipped')).toBeNull();
  });

  it('offers Compress again for a copy and its original after a reinstall', async () => {
    const system = createMemorySystem();
    const engine = await renderApp(system);
    await runQueue([system.library.addAsset()]);
    screen.unmount();
    await engine.dispose();
    system.store.entries.clear();
    clearSelection();
    await renderApp({ ...system, services: system.launch().services });

    await pressButton('Select all');
    await pressButton(/^Compress \(/);

    expect(screen.getByText('Compress again')).toBeOnTheScreen();
  });

  it('shows the estimates in the queue before it starts', async () => {
    await openSettings([{}, {}, { kind: 'photo', isRaw: true }]);

    await pressButton('Add to queue');

    expect(await screen.findAllByText('100 MB → about 40 MB')).toHaveLength(2);
    expect(screen.getByText('200 MB → about 80 MB')).toBeOnTheScreen();
  });

  it('shows edited settings as Custom, and keeps them after a look at a preset', async () => {
    await openSettings([{}]);
    await typeMegabytes('12');
    expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();

    await pressControl('radio', 'Small');
    await pressControl('radio', 'Custom');

    expect(screen.getByLabelText('MB per item')).toHaveDisplayValue('12');
  });

  it('lets a screen reader step a slider and hear its real value', async () => {
    await openSettings([{ kind: 'photo' }]);
    const slider = await screen.findByRole('slider', { name: 'Quality' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(slider).toHaveAccessibilityValue({ text: '0.75' });
  });

  it('stores edited settings as a named preset', async () => {
    const engine = await openSettings([{}]);
    await pressControl('radio', 'Auto');

    await pressButton('Save as a preset');
    fireEvent.changeText(await screen.findByLabelText('Preset name'), ' Holidays ');
    await pressButton('Save preset');

    await screen.findByRole('radio', { name: 'Holidays', checked: true });
    expect(engine.settings.getPresets().at(-1)).toMatchObject({
      name: 'Holidays',
      targetMode: 'auto',
    });
  });
});
