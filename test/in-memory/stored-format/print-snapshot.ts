// Prints a snapshot of a phone whose store holds every kind of record, for stored-format.test.ts.
import { BUILT_IN_PRESETS } from '@pare/core';

import { createMemorySystem } from '../../stand-ins';
import { CLIP, MB, PHOTO, TestApp } from '../test-app';

const system = createMemorySystem();
const { library, store, disk } = system;
const app = new TestApp(system);
await app.relaunch();

const preset = await app.engine.settings.savePreset('Holiday', BUILT_IN_PRESETS.small);
await app.engine.settings.setDefaultPreset(preset.id);

library.addAsset({ ...CLIP, id: 'deleted' });
await app.engine.spacePlanner.load();
await app.engine.spacePlanner.startGoal({ targetBytes: 5 * MB, includeFavorites: false });
await app.queues.waitUntilIdle();
await app.deleteOriginals((await app.loadReview()).items[0].entry.jobId);

const location = { latitude: -33.86, longitude: -70.65, altitudeMeters: 520 };
await app.runJob(library.addAsset({ id: 'saved', kind: 'live', location }));
await app.runJob(library.addAsset({ ...CLIP, id: 'encoded' }), { autoSave: false });
await app.runJob(library.addAsset({ ...PHOTO, id: 'skipped', isRaw: true }));
app.failNextCall('encoder.start', 'encode-failed');
await app.runJob(library.addAsset({ ...PHOTO, id: 'failed' }));

const deletingJob = await app.runJob(library.addAsset({ ...PHOTO, id: 'deleting' }));
system.intercept('library.requestDeletion', (_call, proceed) =>
  proceed().then(() => new Promise(() => {})),
);
void app.deleteOriginals(deletingJob.id);
await new Promise(setImmediate);

const killed = app.killAtCall('library.saveAsset', 'after');
await app.startQueue(['saving', 'queued'].map((id) => library.addAsset({ ...CLIP, id })));
await killed;

const snapshot = {
  nowMs: app.nowMs,
  assets: [...library.listAssets(), ...library.listTrash()],
  workFiles: [...disk.workFiles].map(([workPath, { size }]) => ({ workPath, size })),
  records: Object.fromEntries([...store.entries].map(([key, text]) => [key, JSON.parse(text)])),
};
process.stdout.write(JSON.stringify(snapshot));
