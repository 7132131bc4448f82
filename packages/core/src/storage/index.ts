export * from './batches';
export * from './memoize-load';
export * from './record-table';
export * from './write-queue';
