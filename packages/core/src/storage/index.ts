export * from './batches';
export * from './memoize-load';
export * from './model-schemas';
export * from './record-table';
export * from './write-queue';
