import { act, configure, render, screen } from '@testing-library/react-native';
import { App } from '../../apps/mobile/src/App';
import { getEngine, useEngineStore } from '../../apps/mobile/src/stores/engine-store';
import { launchApp } from '../../apps/mobile/src/stores/launch';
import type { MemorySystem } from '../stand-ins';

// The default of 1 s is too short for a sheet's animation on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

afterEach(async () => {
  await act(async () => useEngineStore.getState().runtime?.engine.dispose());
});

/** Renders the whole app, as on iOS, over the in-memory stand-ins. */
export async function renderApp(system: MemorySystem) {
  await launchApp(system.services);
  render(<App services={system.services} />);
  await screen.findAllByRole('heading');
  return getEngine();
}
