export { OriginalDeleter } from './original-deleter';
