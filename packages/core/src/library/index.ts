export { createLibraryIndex } from './library-index';
