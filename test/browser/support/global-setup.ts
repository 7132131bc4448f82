import { rm } from 'node:fs/promises';
import { buildPage } from '../../../dev/automation/build-page';

export async function setup(project) {
  const pageDirectory = await buildPage('development');
  project.provide('pageDirectory', pageDirectory);
  return () => rm(pageDirectory, { recursive: true });
}
