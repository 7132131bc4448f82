export * from './inspect';
export * from './metadata';
export * from './png';
export * from './quality';
export * from './time-slicer';
