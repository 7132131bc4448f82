import type {
  AssetSnapshot,
  DeviceStatus,
  ErrorCode,
  GeoLocation,
  LibraryAccess,
  MediaKind,
  MediaLibrary,
  Services,
  Subscribable,
} from '@pare/contracts';
import { assert, expect } from 'vitest';

/** Every asset that a harness adds has this size. A video also has stereo AAC audio. */
export const FIXTURE_SIZE = { width: 160, height: 120 };
export const FIXTURE_TIMELINE = { durationSec: 2, framesPerSec: 30 };

export interface AssetFixture {
  /** A `photo` is a JPEG. A `png` has an alpha channel. */
  kind: MediaKind;
  fileName?: string;
  capturedAtMs?: number;
  location?: GeoLocation;
  albumTitles?: string[];
  isFavorite?: boolean;
  isCloudOnly?: boolean;
  isTransparent?: boolean;
}

/** One fresh device: online, in the foreground, with full access to an empty library. */
export interface Harness extends Services {
  addAsset(fixture: AssetFixture): Promise<string>;
  /** Deletes the asset as the user would in the system's gallery. */
  trashAsset(assetId: string): Promise<void>;
  setAccess(access: LibraryAccess): Promise<void>;
  setDeviceStatus(changes: Partial<DeviceStatus>): Promise<void>;
  /** Sets the user's answer to later access prompts. */
  setAccessAnswer(access: Exclude<LibraryAccess, 'undetermined'>): void;
  /** Sets the user's answer to later delete prompts. */
  setDeletionAnswer(answer: 'confirmed' | 'declined'): void;
  /** Replaces the stored text of `key`, the only key in the store. */
  overwriteStoredText(key: string, text: string): Promise<void>;
}

/** Called inside each test, so it can clean up with `onTestFinished`. */
export type HarnessFactory<Member extends keyof Harness> = () => Promise<Pick<Harness, Member>>;

export async function expectRejection(call: Promise<unknown>, code: ErrorCode): Promise<void> {
  await expect(call).rejects.toMatchObject({ name: 'PareError', code });
}

export function recordEvents<Event>(source: Subscribable<Event>): Event[] {
  const events: Event[] = [];
  source.subscribe((event) => events.push(event));
  return events;
}

export async function getSnapshot(library: MediaLibrary, assetId: string): Promise<AssetSnapshot> {
  const [lookup] = await library.lookUpAssets([assetId]);
  assert(lookup.presence === 'present', `presence is ${lookup.presence}`);
  return lookup.snapshot;
}

export function openAsset(library: MediaLibrary, assetId: string, allowDownload = true) {
  return library.open({ runId: 'open-run', assetId, downloadStem: 'download', allowDownload });
}

/** Adds an asset and resolves with the `uri` of its file. */
export async function openFixture(
  { library, addAsset }: Pick<Harness, 'library' | 'addAsset'>,
  fixture: AssetFixture,
): Promise<string> {
  return (await openAsset(library, await addAsset(fixture))).uri;
}
