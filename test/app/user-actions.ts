import { act, fireEvent, screen } from '@testing-library/react-native';
import { getEngine } from '../../apps/mobile/src/stores/engine-store';

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

/** Starts a queue with the default preset without going through the screens. */
export async function startQueue(assetIds, options = { autoSave: true }) {
  const { queues, settings } = getEngine();
  await act(async () => {
    const { queueId } = await queues.createQueue({
      assetIds,
      preset: settings.getDefaultPreset(),
      compressAgain: false,
    });
    await queues.startQueue(queueId, options);
  });
}

export async function runQueue(assetIds, options?) {
  await startQueue(assetIds, options);
  await act(() => getEngine().queues.waitUntilIdle());
}
