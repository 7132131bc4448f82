export * from '../stand-ins';
export * from './render-app';
export * from './user-actions';
