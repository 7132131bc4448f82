import type { TourContext } from './tour-context';

const PAGE_TITLES = {
  help: 'Help',
  privacy: 'Privacy',
  licenses: 'Licences',
  log: 'Diagnostics log',
};

export async function tourAbout({ app, visitState }: TourContext): Promise<void> {
  await app.openTab('Settings');
  await visitState('about');
  for (const [pageName, title] of Object.entries(PAGE_TITLES)) {
    await app.tapButton(title);
    await visitState(`about-${pageName}`);
    await app.tapButton('Back');
  }
}
