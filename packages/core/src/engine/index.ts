export { createEngine } from './create-engine';
