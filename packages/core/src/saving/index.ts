export { getCopyNamePrefix, isCopyFileName, parseCopyNamePrefix } from './copy-file-name';
