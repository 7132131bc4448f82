export * from './cancellation';
export * from './errors';
export * from './limits';
export * from './subscription';

export * from './model/asset';
export * from './model/job';
export * from './model/ledger';
export * from './model/media';
export * from './model/media-info';
export * from './model/plan';
export * from './model/preset';
export * from './model/settings';
export * from './model/verification';

export * from './services/decoder';
export * from './services/device';
export * from './services/encoder';
export * from './services/files';
export * from './services/key-value-store';
export * from './services/media-library';
export * from './services/services';

export * from './engine/engine';
export * from './engine/estimator';
export * from './engine/ledger-service';
export * from './engine/library-index';
export * from './engine/media-pipeline';
export * from './engine/queue-service';
export * from './engine/settings-service';
export * from './engine/space-planner';
