import { createEmitter, PareError } from '@pare/contracts';
import type { AssetRecord } from '@pare/native-media';
import type { AppStateStatus } from 'react-native';
import type { PhonePlatform } from '../../../apps/mobile/src/services/native-libraries';
import { createMemorySystem } from '../../stand-ins';
import type { MemoryFile } from '../../stand-ins/media/memory-file';
import { createFileResolver, getAssetUri, getWorkUri } from '../../stand-ins/memory-files';

export const WORK_DIRECTORY = '/app/work';
export const CACHES_DIRECTORY = '/app/caches';
/** Needs escaping in a URI, as a user's directory may. */
export const LIBRARY_DIRECTORY = '/storage/Trip #1 100%';
export const CONTENT_URI_PREFIX = 'content://media/';

/** What the fakes of one phone share. `system` holds its library and its work directory. */
export class PhoneState {
  readonly system = createMemorySystem();
  /** By absolute path. */
  readonly cachedFiles = new Map<string, MemoryFile>();
  /** By asset id, the facts that `system` does not model. */
  readonly recordOverrides = new Map<string, Partial<AssetRecord>>();
  readonly sharedAlbumTitles = new Set<string>();
  readonly appStateChanges = createEmitter<AppStateStatus>();
  readonly foregroundChanges = createEmitter<boolean>();
  readonly isIos: boolean;
  isForeground = true;

  constructor(readonly platform: PhonePlatform) {
    this.isIos = platform.os === 'ios';
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.foregroundChanges.emit(isForeground);
  }

  /** Android delivers a prompt's answer before it resumes the activity. */
  async showPrompt<Answer>(getAnswer: () => Promise<Answer>): Promise<Answer> {
    this.appStateChanges.emit(this.isIos ? 'inactive' : 'background');
    const answer = await getAnswer();
    setTimeout(() => this.appStateChanges.emit('active'));
    return answer;
  }

  resolveFile(uri: string): MemoryFile {
    return createFileResolver(this.system.disk, this.system.library)(toMemoryUri(uri));
  }
}

export function toWorkPath(path: string): string {
  if (!path.startsWith(`${WORK_DIRECTORY}/`)) {
    throw new PareError('file-missing', `${path} is outside the work directory`);
  }
  return path.slice(WORK_DIRECTORY.length + 1);
}

export function toMemoryUri(uri: string): string {
  if (uri.startsWith(CONTENT_URI_PREFIX)) return getAssetUri(uri.slice(CONTENT_URI_PREFIX.length));
  const path = decodeURIComponent(new URL(uri).pathname);
  return path.startsWith(`${LIBRARY_DIRECTORY}/`)
    ? getAssetUri(path.slice(LIBRARY_DIRECTORY.length + 1))
    : getWorkUri(toWorkPath(path));
}
