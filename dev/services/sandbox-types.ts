import type { GeoLocation, LibraryAccess, Services, Subscribable } from '@pare/contracts';

export interface SandboxOptions {
  /** Defaults to `true`. Without screens nothing shows them, and each one costs a decode. */
  hasThumbnails?: boolean;
}

export interface ImportOptions {
  /** Defaults to the file's base name. */
  fileName?: string;
  /** Makes the asset a Live Photo. */
  pairedVideoPath?: string;
  albumTitles?: string[];
  isFavorite?: boolean;
  isCloudOnly?: boolean;
  /** iOS marks slow motion in the library, not in the file. */
  isSlowMotion?: boolean;
  /** Default to the file's own values. */
  capturedAtMs?: number;
  location?: GeoLocation;
}

export interface SystemSettings {
  /** `limited` shows the newer half of the library, and every asset that the app saved. */
  access: LibraryAccess;
  isOnline: boolean;
  isForeground: boolean;
  /** Falls as files are written, and rises when they are removed or the trash is emptied. */
  freeBytes: number;
}

export type SystemPrompt = { type: 'access' } | { type: 'deletion'; assetCount: number };

export interface TrashItem {
  assetId: string;
  fileName: string;
  bytes: number;
}

export interface SystemState extends SystemSettings {
  /** The prompt that `requestAccess` or `requestDeletion` is waiting on. */
  prompt: SystemPrompt | null;
  trash: TrashItem[];
  isKeepAwake: boolean;
  /** What the app last asked the system to show: a notification, the share sheet or Settings. */
  lastMessage: string | null;
}

/** The operating system's side of the stand-ins. Emits the whole state after each change. */
export interface SystemSimulator extends Subscribable<SystemState> {
  getState(): Promise<SystemState>;
  updateSettings(changes: Partial<SystemSettings>): Promise<void>;
  answerAccessPrompt(access: Exclude<LibraryAccess, 'undetermined'>): Promise<void>;
  answerDeletionPrompt(answer: 'confirmed' | 'declined'): Promise<void>;
  /** Deletes an asset as the user would in the system's gallery. */
  trashAsset(assetId: string): Promise<void>;
  restoreAsset(assetId: string): Promise<void>;
  emptyTrash(): Promise<void>;
}

/**
 * The preview's stand-ins over one directory. Every `uri` that they hand out is `/sandbox/` plus
 * the URL-encoded path inside that directory, which is also where the dev server serves the file.
 */
export interface Sandbox {
  services: Services;
  system: SystemSimulator;
  /** Copies a file into the library and resolves with its asset id. */
  importFile(filePath: string, options?: ImportOptions): Promise<string>;
  /** The `uri` of an asset's stored file, whatever the app may see. Throws for an unknown id. */
  getAssetUri(assetId: string): string;
  /** The absolute path of a `uri`. Throws for one outside the sandbox. */
  resolvePath(uri: string): string;
  /** Ends every run, download and prompt as a force-quit would, leaving partial files behind. */
  terminateRuns(): Promise<void>;
}
