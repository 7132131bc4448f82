export type { AssetOptions } from './asset-options';
export type { CallName, Launch } from './launch';
export type { MemoryAsset } from './memory-asset';
export { createMemorySystem, type MemorySystem, type MemorySystemOptions } from './memory-system';
