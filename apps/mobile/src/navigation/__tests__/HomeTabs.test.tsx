import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createMemorySystem, openTab, pressButton, renderApp } from '../../../../../test/app';

// Jest resolves the iOS files, among which Android's picker is a placeholder.
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(() => null, { Item: () => null }),
}));

/** Resolves with a function that presses Back and tells whether the app handled it. */
async function renderAndroidApp() {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const system = createMemorySystem();
  system.library.addAsset();
  await renderApp(system);
  return () => act(async () => [...handlers].reverse().some((handler) => handler()));
}

describe("Android's back button", () => {
  it('returns from another tab to the Library', async () => {
    const pressBack = await renderAndroidApp();
    await openTab('Queue');

    await pressBack();

    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
  });

  it('clears the selection before it leaves the app', async () => {
    const pressBack = await renderAndroidApp();
    await pressButton('Select all');

    expect([await pressBack(), await pressBack()]).toEqual([true, false]);
    expect(screen.queryByRole('button', { name: /^Compress \(/ })).toBeNull();
  });
});
