export * from './model-schemas';
export * from './record-table';
export * from './write-queue';
