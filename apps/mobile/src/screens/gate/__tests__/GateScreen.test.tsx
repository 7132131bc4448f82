import { screen } from '@testing-library/react-native';
import { createMemorySystem, pressButton, renderApp } from '../../../../../../test/app';

describe('GateScreen', () => {
  it('leads to the library once access is granted', async () => {
    await renderApp(createMemorySystem({ access: 'undetermined' }));

    await pressButton('Allow photo access');

    expect(await screen.findByText('No photos or videos')).toBeOnTheScreen();
  });

  it('opens the system settings when access is denied', async () => {
    const system = createMemorySystem({ access: 'denied' });
    const openSystemSettings = jest.fn(async () => {});
    system.intercept('device.openSystemSettings', openSystemSettings);
    await renderApp(system);

    await pressButton('Open Settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
