export * from './engine';
export * from './library';
export * from './pipeline';
export * from './presets';
