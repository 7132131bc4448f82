import type { TourContext } from './tour-context';

export async function tourGate({
  app,
  sandbox,
  launchApp,
  visitState,
}: TourContext): Promise<void> {
  const states = [
    { access: 'undetermined', buttonName: 'Allow photo access' },
    { access: 'denied', buttonName: 'Open Settings' },
    { access: 'limited', buttonName: 'Manage selection' },
  ] as const;
  await sandbox.system.updateSettings({ access: 'undetermined' });
  await launchApp();
  for (const { access, buttonName } of states) {
    await sandbox.system.updateSettings({ access });
    await app.getControl('button', buttonName).waitFor();
    await visitState(`gate-${access}`);
  }
  await app.tapButton('Continue');
  await app.waitForText('No photos or videos');
  await visitState('library-limited');
  await sandbox.system.updateSettings({ access: 'granted' });
}

export async function tourEmptyTabs({ app, visitState }: TourContext): Promise<void> {
  const tabs = [
    { name: 'Queue', text: 'Nothing in the queue' },
    { name: 'Review', text: 'No originals to review' },
    { name: 'Library', text: 'No photos or videos' },
  ];
  for (const { name, text } of tabs) {
    await app.openTab(name);
    await app.waitForText(text);
    await visitState(`${name.toLowerCase()}-empty`);
  }
}
