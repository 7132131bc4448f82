import { createEmitter, type LibraryAccess, type LibraryEvent } from '@pare/contracts';
import type { AssetOptions } from './asset-options';
import type { Disk } from './disk';
import {
  createMemoryAsset,
  getDisplayDateMs,
  getTotalBytes,
  type MemoryAsset,
} from './memory-asset';

interface MemoryAlbum {
  id: string;
  title: string;
  assetIds: Set<string>;
}

type DeletionAnswer = 'confirmed' | 'declined';

/** The photo library as the system holds it, and what the user can do to it outside the app. */
export class LibraryState {
  readonly events = createEmitter<LibraryEvent>();
  readonly albums = new Map<string, MemoryAlbum>();
  /** The asset ids of each system delete prompt so far. */
  readonly deletionPrompts: string[][] = [];
  /** A promise keeps the prompt open until it resolves. */
  deletionAnswer: DeletionAnswer | Promise<DeletionAnswer> = 'confirmed';
  accessAnswer: Exclude<LibraryAccess, 'undetermined'> = 'granted';

  private readonly assets = new Map<string, MemoryAsset>();
  private selectedIds: Set<string> | null = null;
  private visibleAssets: MemoryAsset[] | null = null;
  private createdAssetCount = 0;
  private createdAlbumCount = 0;

  constructor(
    private readonly disk: Disk,
    public access: LibraryAccess,
  ) {}

  /** Leaves the free space as it is, as if the asset had always been there. Returns its id. */
  addAsset(options: AssetOptions = {}, overrides: Partial<MemoryAsset> = {}): string {
    const { id } = Object.assign(this.insertAsset(options), overrides);
    this.emitChange();
    return id;
  }

  addAssets(
    count: number,
    options: AssetOptions | ((index: number) => AssetOptions) = {},
  ): string[] {
    const assetIds = Array.from(
      { length: count },
      (_, index) => this.insertAsset(typeof options === 'function' ? options(index) : options).id,
    );
    this.emitChange();
    return assetIds;
  }

  /** Changes the fingerprint. `changes` also replace the file, as a crop or a trim would. */
  editAsset(assetId: string, changes?: AssetOptions): void {
    const asset = this.getAsset(assetId);
    const { editCount, modifiedAtMs, isTrashed, isSavedByApp } = asset;
    if (changes) {
      const options = { ...asset, durationSec: asset.durationSec ?? undefined, ...changes };
      const edited = createMemoryAsset(options, asset.contentId);
      Object.assign(asset, edited, { modifiedAtMs, isTrashed, isSavedByApp });
    }
    this.updateAsset(assetId, { editCount: editCount + 1 });
  }

  /** For a new date, location or favourite mark. Leaves the file as it is. */
  updateAsset(assetId: string, changes: Partial<MemoryAsset>): void {
    const asset = this.getAsset(assetId);
    Object.assign(asset, { modifiedAtMs: asset.modifiedAtMs + 1 }, changes);
    this.emitChange();
  }

  trashAsset(assetId: string): void {
    this.updateAsset(assetId, { isTrashed: true });
  }

  restoreAsset(assetId: string): void {
    this.updateAsset(assetId, { isTrashed: false });
  }

  offloadAsset(assetId: string): void {
    this.releaseLocalBytes(this.getAsset(assetId));
    this.updateAsset(assetId, { isCloudOnly: true });
  }

  emptyTrash(): void {
    for (const asset of this.listTrash()) {
      this.releaseLocalBytes(asset);
      this.assets.delete(asset.id);
    }
  }

  createAlbum(title: string): MemoryAlbum {
    const album = { id: `album-${++this.createdAlbumCount}`, title, assetIds: new Set<string>() };
    this.albums.set(album.id, album);
    return album;
  }

  /** The album's assets stay in the library. */
  removeAlbum(title: string): void {
    const album = this.findAlbum(title);
    if (album) this.albums.delete(album.id);
    this.emitChange();
  }

  /** Under limited access the app sees `selectedIds`, by default every asset, and its own saves. */
  setAccess(access: LibraryAccess, selectedIds?: readonly string[]): void {
    this.selectedIds = selectedIds ? new Set(selectedIds) : null;
    if (access === this.access) return this.emitChange();
    this.access = access;
    this.emitChange({ type: 'access-changed', access });
  }

  /** Also finds an asset in the trash. */
  getAsset(assetId: string): MemoryAsset {
    const asset = this.assets.get(assetId);
    if (!asset) throw new Error(`No asset has the id ${assetId}`);
    return asset;
  }

  /** The assets outside the trash, in the order in which they were added. */
  listAssets(): MemoryAsset[] {
    return [...this.assets.values()].filter((asset) => !asset.isTrashed);
  }

  listTrash(): MemoryAsset[] {
    return [...this.assets.values()].filter((asset) => asset.isTrashed);
  }

  listSavedCopies(): MemoryAsset[] {
    return this.listAssets().filter((asset) => asset.isSavedByApp);
  }

  findAlbum(title: string): MemoryAlbum | undefined {
    return [...this.albums.values()].find((album) => album.title === title);
  }

  listAlbumAssets(title: string): MemoryAsset[] {
    const album = this.findAlbum(title);
    return this.listAssets().filter((asset) => album?.assetIds.has(asset.id));
  }

  findVisibleAsset(assetId: string): MemoryAsset | undefined {
    const asset = this.assets.get(assetId);
    return asset && this.isVisible(asset) ? asset : undefined;
  }

  /** Newest first. */
  listVisibleAssets(): readonly MemoryAsset[] {
    this.visibleAssets ??= [...this.assets.values()]
      .filter((asset) => this.isVisible(asset))
      .sort((first, second) => getDisplayDateMs(second) - getDisplayDateMs(first));
    return this.visibleAssets;
  }

  private isVisible(asset: MemoryAsset): boolean {
    if (asset.isTrashed) return false;
    if (this.access !== 'limited') return this.access === 'granted';
    return asset.isSavedByApp || (this.selectedIds?.has(asset.id) ?? true);
  }

  private insertAsset(options: AssetOptions): MemoryAsset {
    const asset = createMemoryAsset(options, ++this.createdAssetCount);
    this.assets.set(asset.id, asset);
    for (const title of options.albumTitles ?? []) {
      (this.findAlbum(title) ?? this.createAlbum(title)).assetIds.add(asset.id);
    }
    return asset;
  }

  private releaseLocalBytes(asset: MemoryAsset): void {
    if (!asset.isCloudOnly) this.disk.releaseBytes(getTotalBytes(asset));
  }

  private emitChange(event: LibraryEvent = { type: 'assets-changed' }): void {
    this.visibleAssets = null;
    this.events.emit(event);
  }
}
