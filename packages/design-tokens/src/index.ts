export * from './colors';
export * from './elevation';
export * from './layout';
export * from './typography';
