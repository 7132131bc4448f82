import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { KeyValueStore } from '@pare/contracts';
import sharp from 'sharp';
import { afterAll, beforeAll } from 'vitest';
import { openKeyValueStore } from '../../dev/services/key-value-store';
import { describeServicesContract } from '../contract';
import { FIXTURE_SIZE, FIXTURE_TIMELINE, type Harness } from '../contract/harness';
import { drawPicture, generatePhoto, generateVideo, openTestSandbox } from '../support';

const FILE_NAMES = { video: 'clip.mov', photo: 'photo.jpg', live: 'photo.jpg', png: 'opaque.png' };

let fixtureDirectory: string;
const getFixturePath = (fileName: string) => path.join(fixtureDirectory, fileName);

beforeAll(async () => {
  fixtureDirectory = await mkdtemp(path.join(tmpdir(), 'pare-contract-'));
  const picture = await drawPicture(FIXTURE_SIZE.width, FIXTURE_SIZE.height).png().toBuffer();
  await generateVideo(getFixturePath('clip.mov'), { ...FIXTURE_SIZE, ...FIXTURE_TIMELINE });
  await generatePhoto(getFixturePath('photo.jpg'), sharp(picture));
  await generatePhoto(getFixturePath('opaque.png'), sharp(picture).ensureAlpha(1));
  await generatePhoto(getFixturePath('transparent.png'), sharp(picture).ensureAlpha(0.5));
});

afterAll(() => rm(fixtureDirectory, { recursive: true }));

describeServicesContract(async (): Promise<Harness> => {
  const { services, system, importFile, resolvePath } = await openTestSandbox();
  const store: KeyValueStore = { ...services.store };
  return {
    ...services,
    store,
    addAsset: ({ kind, isTransparent, ...options }) =>
      importFile(getFixturePath(isTransparent ? 'transparent.png' : FILE_NAMES[kind]), {
        ...options,
        pairedVideoPath: kind === 'live' ? getFixturePath(FILE_NAMES.video) : undefined,
      }),
    trashAsset: system.trashAsset,
    setAccess: (access) => system.updateSettings({ access }),
    setDeviceStatus: system.updateSettings,
    setAccessAnswer(access) {
      system.subscribe(({ prompt }) => {
        if (prompt?.type === 'access') void system.answerAccessPrompt(access);
      });
    },
    setDeletionAnswer(answer) {
      system.subscribe(({ prompt }) => {
        if (prompt?.type === 'deletion') void system.answerDeletionPrompt(answer);
      });
    },
    async overwriteStoredText(key, text) {
      const directory = resolvePath('/sandbox/store');
      const [fileName] = await readdir(directory);
      await writeFile(path.join(directory, fileName), `${key}\n${text}`);
      // The store reads its files only when it opens.
      Object.assign(store, openKeyValueStore(directory));
    },
  };
});
